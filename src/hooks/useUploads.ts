import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAppServices } from '../context/AppServicesContext';
import type { LocalFile } from '../services/device/DeviceServices';
import type { UploadQueue } from '../services/offline/uploadQueue';
import type { FollowUpRequest, Upload } from '../services/offline/uploadTypes';

export interface UploadGroup extends Pick<UploadQueue, 'retryUpload' | 'removeUpload'> {
  uploads: Upload[];
  /** The server's ids of the uploaded files, in the order that they were added. */
  fileIds: string[];
  /** Every file is uploaded, so the form can be submitted. True when there are none. */
  isComplete: boolean;
  /** Picked files are being converted and copied, and are not in `uploads` yet. */
  isPreparing: boolean;
  trackPreparation: (prepare: () => Promise<void>) => Promise<void>;
  addUpload: (file: LocalFile, followUp?: FollowUpRequest) => Promise<void>;
  /** Call after the record that refers to the files is created, or when its draft is discarded. */
  clearUploads: () => Promise<void>;
}

/** The queued files of one form. They survive navigation and restarts, so a draft need not store them. */
export function useUploads(groupKey: string): UploadGroup {
  const queue = useStore(useAppServices().session.store, (state) => state.data.uploadQueue);
  const uploads = useStore(
    queue.store,
    useShallow((state) => state.uploads.filter((upload) => upload.groupKey === groupKey)),
  );
  const isPreparing = useStore(queue.store, (state) => state.preparingGroupKeys.includes(groupKey));

  return {
    uploads,
    fileIds: uploads.flatMap((upload) => upload.fileId ?? []),
    isComplete: !isPreparing && uploads.every((upload) => upload.status === 'uploaded'),
    isPreparing,
    trackPreparation: (prepare) => queue.trackPreparation(groupKey, prepare),
    addUpload: (file, followUp) => queue.addUpload(groupKey, file, followUp),
    retryUpload: queue.retryUpload,
    removeUpload: queue.removeUpload,
    clearUploads: async () => void (await Promise.all(uploads.map(({ id }) => queue.removeUpload(id)))),
  };
}
