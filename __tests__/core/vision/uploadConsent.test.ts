import { FakeKeyValueStore } from "../../../dev/FakeKeyValueStore";
import { FakeStorage } from "../../../dev/FakeStorage";
import {
  hasUploadConsent,
  saveUploadConsent,
} from "../../../src/core/vision/uploadConsent";
import { silenceWarnings } from "../../../test/silenceConsole";

const createStore = () => new FakeKeyValueStore(new FakeStorage(), "flags");

test("clearing the store withdraws the consent", async () => {
  const store = createStore();
  await saveUploadConsent(store);
  expect(await hasUploadConsent(store)).toBe(true);
  await store.clear();
  expect(await hasUploadConsent(store)).toBe(false);
});

test.each(["getItem", "setItem"] as const)(
  "a failing %s is logged and counts as no consent",
  async (method) => {
    const warn = silenceWarnings();
    const store = createStore();
    jest.spyOn(store, method).mockRejectedValue(new Error("I/O error"));
    await saveUploadConsent(store);
    expect(await hasUploadConsent(store)).toBe(false);
    expect(warn).toHaveBeenCalledTimes(1);
  },
);
