import { createStore, type StoreApi } from 'zustand/vanilla';

import { isApiError } from '../api/ApiError';
import type { FileTransfer } from '../api/fileTransfer';
import type { DeviceServices, LocalFile } from '../device/DeviceServices';
import type { ConnectivityMonitor } from './connectivityMonitor';
import { toApiError, toUploadFailure, type FollowUpRequest, type Upload } from './uploadTypes';
import type { UserStorage } from './userStorage';

const STORAGE_KEY = 'uploads';
const RETRY_DELAYS_MS = [1000, 3000, 10_000, 30_000];

export interface UploadQueueDependencies {
  device: Pick<DeviceServices, 'files' | 'createUuid'>;
  connectivity: Pick<ConnectivityMonitor, 'store'>;
  uploadFile: FileTransfer['uploadFile'];
  sendFollowUp: (request: NonNullable<Upload['followUp']>, fileId: string) => Promise<void>;
}

export interface UploadQueue {
  store: StoreApi<{ uploads: Upload[]; preparingGroupKeys: string[] }>;
  /** Marks the group as incomplete while `prepare` converts and adds its files. */
  trackPreparation(groupKey: string, prepare: () => Promise<void>): Promise<void>;
  /** Resolves once the file is copied and the entry is on disk. An entry with a `followUp` leaves the queue when that succeeds. */
  addUpload(groupKey: string, file: LocalFile, followUp?: FollowUpRequest): Promise<void>;
  /** Queues a failed upload again, optionally with a corrected `followUp`. An uploaded file is not sent again. */
  retryUpload(id: string, followUp?: FollowUpRequest): Promise<void>;
  removeUpload(id: string): Promise<void>;
  start(): void;
  stop(): void;
}

/** Sends one file at a time, because parallel uploads on a weak connection only time out together. */
export async function openUploadQueue(
  storage: UserStorage,
  dependencies: UploadQueueDependencies,
): Promise<UploadQueue> {
  const { device, connectivity, uploadFile, sendFollowUp } = dependencies;
  const restoredUploads = await Promise.all(
    (storage.getItem<Upload[]>(STORAGE_KEY) ?? []).map(async (upload): Promise<Upload> => ({
      ...upload,
      uri: await device.files.getUploadUri(upload),
      status: upload.status === 'uploading' ? 'queued' : upload.status,
    })),
  );
  const store = createStore(() => ({ uploads: restoredUploads, preparingGroupKeys: [] as string[] }));

  let active: { id: string; controller: AbortController } | undefined;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let unsubscribe: (() => void) | undefined;

  function updateUpload(id: string, changes: Partial<Upload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    }));
  }

  function saveUploads(): Promise<void> {
    return storage.setItem(STORAGE_KEY, store.getState().uploads);
  }

  async function removeUpload(id: string): Promise<void> {
    const removed = store.getState().uploads.find((upload) => upload.id === id);
    if (!removed) return;
    store.setState(({ uploads }) => ({ uploads: uploads.filter((upload) => upload !== removed) }));
    if (active?.id === id) active.controller.abort();
    await saveUploads();
    await device.files.deleteUpload(removed);
  }

  async function sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, followUp } = upload;
    updateUpload(id, { status: 'uploading', progress: upload.fileId ? 1 : 0 });
    const fileId =
      upload.fileId ??
      (await uploadFile(upload, {
        idempotencyKey: id,
        signal,
        onProgress: (progress) => updateUpload(id, { progress }),
      }));

    updateUpload(id, { fileId, progress: 1, status: followUp ? 'uploading' : 'uploaded' });
    await saveUploads();
    if (!followUp) return;
    if (signal.aborted) throw new Error(`Upload ${id} was aborted before its follow-up request.`);
    await sendFollowUp(followUp, fileId);
    await removeUpload(id);
  }

  /** Returns the delay before the next attempt. */
  async function handleFailure(id: string, error: unknown): Promise<number> {
    const retryDelayMs = RETRY_DELAYS_MS[retryCount++];
    if (isApiError(error) && error.isTransient && retryDelayMs !== undefined) {
      updateUpload(id, { status: 'queued', progress: 0 });
      return retryDelayMs;
    }
    retryCount = 0;
    updateUpload(id, { status: 'failed', failure: toUploadFailure(error) });
    await saveUploads();
    return 0;
  }

  async function processNextUpload(): Promise<void> {
    const upload = store.getState().uploads.find(({ status }) => status === 'queued');
    if (!upload || active || !isRunning || connectivity.store.getState().isOffline) return;

    clearTimeout(retryTimer);
    const controller = new AbortController();
    active = { id: upload.id, controller };
    let delayMs = 0;
    try {
      await sendUpload(upload, controller.signal);
      retryCount = 0;
    } catch (error) {
      if (controller.signal.aborted) updateUpload(upload.id, { status: 'queued', progress: 0 });
      else delayMs = await handleFailure(upload.id, error);
    } finally {
      active = undefined;
      if (isRunning) retryTimer = setTimeout(processNextUpload, delayMs);
    }
  }

  /** Uploads that used up their retries on a bad connection get new ones after a reconnect or a restart. */
  function resumeUploads(): void {
    retryCount = 0;
    for (const { id, failure } of store.getState().uploads) {
      if (failure && toApiError(failure).isTransient) updateUpload(id, { status: 'queued', failure: undefined });
    }
    void processNextUpload();
  }

  function withIdempotencyKey(followUp: FollowUpRequest | undefined): Pick<Upload, 'followUp'> {
    return followUp ? { followUp: { ...followUp, idempotencyKey: device.createUuid() } } : {};
  }

  return {
    store,
    removeUpload,

    async trackPreparation(groupKey, prepare) {
      store.setState((state) => ({ preparingGroupKeys: [...state.preparingGroupKeys, groupKey] }));
      await prepare().finally(() =>
        store.setState((state) => ({ preparingGroupKeys: state.preparingGroupKeys.filter((key) => key !== groupKey) })),
      );
    },

    async addUpload(groupKey, file, followUp) {
      const key = { id: device.createUuid(), name: file.name };
      await device.files.storeUpload(key, file.uri);
      const uri = await device.files.getUploadUri(key);
      const upload: Upload = {
        ...file,
        ...key,
        uri,
        groupKey,
        status: 'queued',
        progress: 0,
        ...withIdempotencyKey(followUp),
      };
      store.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
      await saveUploads();
      void processNextUpload();
    },

    async retryUpload(id, followUp) {
      updateUpload(id, { status: 'queued', failure: undefined, ...withIdempotencyKey(followUp) });
      await saveUploads();
      void processNextUpload();
    },

    start() {
      isRunning = true;
      unsubscribe = connectivity.store.subscribe((state, previous) => {
        // The native client would otherwise wait a minute on the lost connection, and block the queue.
        if (state.isOffline) active?.controller.abort();
        if (previous.isOffline && !state.isOffline) resumeUploads();
      });
      resumeUploads();
    },

    stop() {
      isRunning = false;
      unsubscribe?.();
      clearTimeout(retryTimer);
      active?.controller.abort();
    },
  };
}
