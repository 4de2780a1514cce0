import { MAX_ATTACHMENT_COUNT, MAX_UPLOAD_BYTES } from '@dhuri/domain';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '../../context/DeviceServicesContext';
import type { UploadGroup } from '../../hooks/useUploads';
import type { LocalFile, LocalImage } from '../../services/device/DeviceServices';
import { formatFileSize, guessFileKind } from '../../utils/files';
import { showToast } from '../toast';
import { ACCEPTED_FILES, type AcceptedFiles } from './attachmentTypes';

export const ATTACHMENT_LIMITS = { maxCount: MAX_ATTACHMENT_COUNT, maxSize: formatFileSize(MAX_UPLOAD_BYTES) };

export type PickedFile = LocalFile | LocalImage;

type Rejection = 'tooMany' | 'tooLarge' | 'wrongType' | 'unreadable';

/** Returns a function that queues the acceptable files and explains the first one that is not. */
export function useAddAttachments(group: UploadGroup, accepts: AcceptedFiles): (files: PickedFile[]) => Promise<void> {
  const { t } = useTranslation('attachments');
  const { images } = useDeviceServices();

  async function addFile(picked: PickedFile): Promise<Rejection | null> {
    const kind = 'contentType' in picked ? guessFileKind(picked) : 'image';
    if (kind === null || !ACCEPTED_FILES[accepts].kinds.includes(kind)) return 'wrongType';

    const file = 'contentType' in picked && kind !== 'image' ? picked : await images.compressImage(picked);
    if (file.sizeBytes === 0) return 'unreadable';
    if (file.sizeBytes > MAX_UPLOAD_BYTES) return 'tooLarge';
    await group.addUpload(file);
    return null;
  }

  async function addFiles(files: PickedFile[]): Promise<void> {
    let attachedCount = group.uploads.length;
    let message: string | undefined;

    // One at a time, because decoding several photos at once exhausts the memory of a mid-range phone.
    for (const file of files) {
      const rejection =
        attachedCount >= MAX_ATTACHMENT_COUNT ? 'tooMany' : await addFile(file).catch(() => 'unreadable' as const);
      if (rejection === null) attachedCount++;
      else
        message ??= t(`rejected.${rejection}`, {
          ...ATTACHMENT_LIMITS,
          name: file.name,
          formats: t(`formats.${accepts}`),
        });
    }
    if (message) showToast({ tone: 'danger', message });
  }

  return (files) => group.trackPreparation(() => addFiles(files));
}
