import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

import type { KeyValueStore } from "../KeyValueStore";

/** One keychain item per key, with the key as its `service`. */
export const deviceSecureStore: KeyValueStore = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // Readable while the phone is locked, when a miss is sent; never restored to another phone.
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
  async clear() {
    for (const service of await getAllGenericPasswordServices())
      await resetGenericPassword({ service });
  },
};
