import { NativeModules } from "react-native";

import {
  type DocumentService,
  FileTooLargeError,
} from "../../../../src/core/platform/DocumentService";

const nativeDocuments = { saveTextFile: jest.fn(), pickTextFile: jest.fn() };
NativeModules.NativeDocuments = nativeDocuments;
const documents: DocumentService =
  require("../../../../src/core/platform/device/deviceDocuments").deviceDocuments;

test("a cancelled save resolves to false", async () => {
  nativeDocuments.saveTextFile.mockResolvedValue(false);
  await expect(documents.saveTextFile("backup.json", "{}")).resolves.toBe(
    false,
  );
  expect(nativeDocuments.saveTextFile).toHaveBeenCalledWith(
    "backup.json",
    "{}",
  );
});

test("the code FILE_TOO_LARGE becomes FileTooLargeError", async () => {
  nativeDocuments.pickTextFile.mockRejectedValue({ code: "FILE_TOO_LARGE" });
  await expect(documents.pickTextFile(10)).rejects.toThrow(FileTooLargeError);
  expect(nativeDocuments.pickTextFile).toHaveBeenCalledWith(10);
});

test("any other native error passes through", async () => {
  const error = new Error("No input stream");
  nativeDocuments.pickTextFile.mockRejectedValue(error);
  await expect(documents.pickTextFile(10)).rejects.toBe(error);
});
