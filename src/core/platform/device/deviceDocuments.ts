import { type DocumentService, FileTooLargeError } from "../DocumentService";
import NativeDocuments from "../native/NativeDocuments";

export const deviceDocuments: DocumentService = {
  saveTextFile: (fileName, text) =>
    NativeDocuments.saveTextFile(fileName, text),
  pickTextFile: (maxByteCount) =>
    NativeDocuments.pickTextFile(maxByteCount).catch((error) => {
      throw error.code === "FILE_TOO_LARGE"
        ? new FileTooLargeError(maxByteCount)
        : error;
    }),
};
