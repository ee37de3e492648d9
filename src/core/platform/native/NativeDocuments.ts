import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /**
   * Opens the system's save dialog for a JSON document and writes `text` as
   * UTF-8. Resolves to false if the user cancels. Leaves no temporary copy.
   */
  saveTextFile(fileName: string, text: string): Promise<boolean>;
  /**
   * Opens the system's document picker for any file type and decodes the file
   * as UTF-8. Resolves to null if the user cancels. Rejects with the code
   * "FILE_TOO_LARGE", without reading it whole, if it exceeds `maxByteCount`.
   */
  pickTextFile(maxByteCount: number): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeDocuments");
