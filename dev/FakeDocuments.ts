import {
  type DocumentService,
  FileTooLargeError,
} from "../src/core/platform/DocumentService";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

interface DocumentsState {
  /** The last file saved, which is also the one that the user picks. */
  file: { name: string; text: string } | null;
  dialogOutcome: "confirmed" | "cancelled" | "failed";
}

export class FakeDocuments implements DocumentService {
  readonly state: StoredState<DocumentsState>;

  constructor({ storage }: FakeEnvironment) {
    this.state = storage.openState<DocumentsState>("documents", {
      file: null,
      dialogOutcome: "confirmed",
    });
  }

  async saveTextFile(name: string, text: string): Promise<boolean> {
    const isConfirmed = this.showDialog();
    if (isConfirmed) this.state.update({ file: { name, text } });
    return isConfirmed;
  }

  async pickTextFile(maxByteCount: number): Promise<string | null> {
    const { file } = this.state.get();
    if (!this.showDialog() || !file) return null;
    if (new Blob([file.text]).size > maxByteCount)
      throw new FileTooLargeError(maxByteCount);
    return file.text;
  }

  private showDialog(): boolean {
    const { dialogOutcome } = this.state.get();
    if (dialogOutcome === "failed") throw new Error("dialogOutcome is failed");
    return dialogOutcome === "confirmed";
  }
}
