import { NativeModules } from "react-native";

import type { KeyValueStore } from "../../../../src/core/platform/KeyValueStore";

interface Options {
  service: string;
}

const itemByService = new Map<string, object>();
const keychain = {
  async setGenericPasswordForOptions(
    options: Options,
    username: string,
    password: string,
  ) {
    itemByService.set(options.service, { ...options, username, password });
    return options;
  },
  getGenericPasswordForOptions: async ({ service }: Options) =>
    itemByService.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }: Options) =>
    itemByService.delete(service),
  getAllGenericPasswordServices: async () => [...itemByService.keys()],
};
NativeModules.RNKeychainManager = keychain;
const secureStore: KeyValueStore =
  require("../../../../src/core/platform/device/deviceSecureStore").deviceSecureStore;

beforeEach(async () => {
  itemByService.clear();
  await secureStore.setItem("first", "1");
  await secureStore.setItem("second", "2");
});

test("an item stays on this device and is readable while it is locked", () => {
  expect(itemByService.get("first")).toMatchObject({
    password: "1",
    accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
    storage: "KeystoreAESGCM_NoAuth",
  });
});

test("removeItem leaves the other items", async () => {
  await secureStore.removeItem("first");
  expect(await secureStore.getItem("first")).toBeNull();
  expect(await secureStore.getItem("second")).toBe("2");
});

test("clear removes every item", async () => {
  await secureStore.clear();
  expect(itemByService.size).toBe(0);
});

test("setItem rejects when the library resolves to false", async () => {
  jest
    .spyOn(keychain, "setGenericPasswordForOptions")
    .mockResolvedValueOnce(false);
  await expect(secureStore.setItem("third", "3")).rejects.toThrow("third");
});
