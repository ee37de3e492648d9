export class FileTooLargeError extends Error {
  constructor(maxByteCount: number) {
    super(`The file exceeds maxByteCount ${maxByteCount}`);
  }
}

/** The system's save and open dialogs, for UTF-8 text. */
export interface DocumentService {
  /** Resolves to false if the user cancels. */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null if the user cancels. Rejects with `FileTooLargeError` past `maxByteCount`. */
  pickTextFile(maxByteCount: number): Promise<string | null>;
}
