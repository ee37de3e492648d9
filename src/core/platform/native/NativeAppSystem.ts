import { type TurboModule, TurboModuleRegistry } from "react-native";

export interface Spec extends TurboModule {
  /** The marketing version, e.g. "1.0.0". */
  getAppVersion(): string;
  /** The OS's current offset in minutes east of UTC, read without a cache. */
  getUtcOffsetMinutes(): number;
  /** `byteCount` bytes from the cryptographic generator, as lower-case hex. */
  getSecureRandomHex(byteCount: number): string;
  /**
   * Replaces the JavaScript runtime and applies the layout direction stored by
   * I18nManager. The process, and a ringing alarm, continue.
   */
  reloadApp(): void;
  /** Deletes every temporary file that react-native-image-picker created. */
  deleteTemporaryPhotos(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("NativeAppSystem");
