import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

/** JSON values of one user. They are loaded when the storage opens, so reads are synchronous. */
export interface UserStorage {
  getItem<Value>(key: string): Value | undefined;
  /** Resolves when the value is on disk. */
  setItem(key: string, value: unknown): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Later writes are discarded, so work that outlives the session leaves nothing on the device. */
  close(): void;
}

function getUserKeyPrefix(userId: string): string {
  return `${KEY_PREFIX}${userId}:`;
}

/** The storage of a signed-out device has the `userId` null. */
export async function openUserStorage(userId: string | null): Promise<UserStorage> {
  const prefix = getUserKeyPrefix(userId ?? 'anonymous');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const jsonByKey = new Map(await AsyncStorage.multiGet(keys));
  let isClosed = false;

  return {
    getItem(key) {
      const json = jsonByKey.get(prefix + key);
      return json ? JSON.parse(json) : undefined;
    },
    async setItem(key, value) {
      if (isClosed) return;
      const json = JSON.stringify(value);
      jsonByKey.set(prefix + key, json);
      await AsyncStorage.setItem(prefix + key, json);
    },
    async removeItem(key) {
      if (isClosed) return;
      jsonByKey.delete(prefix + key);
      await AsyncStorage.removeItem(prefix + key);
    },
    close() {
      isClosed = true;
    },
  };
}

/** Deletes the stored values of every user except `keptUserId`. */
export async function deleteUserStorage({ keptUserId }: { keptUserId: string | null }): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && (keptUserId === null || !key.startsWith(getUserKeyPrefix(keptUserId))),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
