import { ApiError, isApiError } from '../api/ApiError';
import type { LocalFile } from '../device/DeviceServices';

/** A request that the queue sends once the file is uploaded. The queue adds `fileId` to `body`. */
export interface FollowUpRequest {
  method: 'POST' | 'PUT';
  path: string;
  body: Record<string, unknown>;
  /** The query key roots to refetch after the request succeeds. */
  invalidates: string[];
}

export interface Upload extends LocalFile {
  /** Also the Idempotency-Key of the upload. */
  id: string;
  /** The form that the file belongs to, such as `claim:<subOrderId>`. */
  groupKey: string;
  /** `queued` waits for its turn or for a connection; `failed` waits for the user. */
  status: 'queued' | 'uploading' | 'uploaded' | 'failed';
  /** From 0 to 1. */
  progress: number;
  fileId?: string;
  followUp?: FollowUpRequest & { idempotencyKey: string };
  /** Why the upload or its follow-up request failed. */
  failure?: UploadFailure;
}

/** The JSON form of an `ApiError`. */
type UploadFailure = Pick<ApiError, 'status' | 'code' | 'message' | 'details'>;

export function toUploadFailure(error: unknown): UploadFailure {
  if (!isApiError(error)) return { status: 0, code: 'upload_failed', message: String(error), details: undefined };
  return { status: error.status, code: error.code, message: error.message, details: error.details };
}

export function toApiError(failure: UploadFailure): ApiError {
  return new ApiError(failure.status, failure);
}
