import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import type { FileService } from '../device/DeviceServices';
import { deletePersistedQueries, startQueryPersistence } from '../offline/queryPersistence';
import { openUploadQueue, type UploadQueue, type UploadQueueDependencies } from '../offline/uploadQueue';
import { deleteUserStorage, openUserStorage, type UserStorage } from '../offline/userStorage';

const OWNER_KEY = 'dataOwnerId';

/** What one user, or the signed-out device, keeps locally. */
export interface UserData {
  storage: UserStorage;
  uploadQueue: UploadQueue;
  /** Stops all background work and all writes. */
  close(): void;
}

export async function openUserData(
  userId: string | null,
  queryClient: QueryClient,
  uploadDependencies: UploadQueueDependencies,
): Promise<UserData> {
  const [storage, stopQueryPersistence] = await Promise.all([
    openUserStorage(userId),
    userId === null ? undefined : startQueryPersistence(queryClient, userId),
  ]);
  const uploadQueue = await openUploadQueue(storage, uploadDependencies);
  if (userId !== null) uploadQueue.start();

  return {
    storage,
    uploadQueue,
    close() {
      uploadQueue.stop();
      stopQueryPersistence?.();
      storage.close();
    },
  };
}

/** Deletes what the server can send again. */
export async function deleteCachedData(files: FileService): Promise<void> {
  await Promise.all([deletePersistedQueries(), files.deleteAllDownloads()]);
}

/** Deletes the drafts, queues and unsent files of everyone except `ownerId`. */
export async function setDataOwner(files: FileService, ownerId: string | null): Promise<void> {
  await deleteUserStorage({ keptUserId: ownerId });
  if (ownerId === null || ownerId !== (await AsyncStorage.getItem(OWNER_KEY))) await files.deleteAllUploads();
  await (ownerId === null ? AsyncStorage.removeItem(OWNER_KEY) : AsyncStorage.setItem(OWNER_KEY, ownerId));
}
