import type { Unsubscribe } from "../Emitter";

export interface SystemLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** IANA identifier. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface SystemService {
  getPlatform(): "android" | "ios";
  getAppVersion(): string;
  getLocale(): SystemLocale;
  /**
   * The OS's current offset east of UTC. After a time zone change Hermes keeps
   * the old offset in `Date` until `reloadApp` is called.
   */
  getUtcOffsetMinutes(): number;
  /** `byteCount` bytes from the OS's cryptographic generator, as hex digits. */
  getSecureRandomHex(byteCount: number): string;
  /** Sets the layout direction, and reloads the app if that changes it. */
  applyLayoutDirection(direction: "ltr" | "rtl"): void;
  reloadApp(): void;
  onResume(listener: () => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
