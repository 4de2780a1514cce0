import { MAX_UPLOAD_BYTES } from '@dhuri/domain';
import { AppError } from '../../errors';

export function createFileTooLargeError(): AppError {
  return new AppError(413, 'file_too_large', 'file exceeds the upload limit of 10 MB', { maxBytes: MAX_UPLOAD_BYTES });
}
