import { FileTooLargeError } from "../../src/core/platform/DocumentService";
import { FakeDocuments } from "../FakeDocuments";

/** Saves a file as a download, and picks one in the browser's file dialog. */
export class BrowserDocuments extends FakeDocuments {
  override async saveTextFile(name: string, text: string): Promise<boolean> {
    const link = document.createElement("a");
    link.download = name;
    link.href = URL.createObjectURL(
      new Blob([text], { type: "application/json" }),
    );
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  }

  override async pickTextFile(maxByteCount: number): Promise<string | null> {
    const input = document.createElement("input");
    input.type = "file";
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    const file = input.files?.[0];
    if (!file) return null;
    if (file.size > maxByteCount) throw new FileTooLargeError(maxByteCount);
    return file.text();
  }
}
