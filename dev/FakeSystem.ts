import packageManifest from "../package.json";
import { Emitter } from "../src/core/Emitter";
import type { Clock } from "../src/core/platform/Clock";
import type {
  SystemLocale,
  SystemService,
} from "../src/core/platform/SystemService";
import type { FakeStorage, StoredState } from "./FakeStorage";

interface SystemState extends Omit<SystemLocale, "timeZone"> {
  platform: "android" | "ios";
  /** Null reports the time zone of the JavaScript runtime. */
  timeZone: string | null;
  /** Null reports the offset of the JavaScript runtime. */
  utcOffsetMinutes: number | null;
  direction: "ltr" | "rtl";
  openedUrls: string[];
  sharedTexts: string[];
}

export class FakeSystem implements SystemService {
  readonly state: StoredState<SystemState>;
  private readonly clock: Clock;
  private readonly resumes = new Emitter();
  private readonly reloads = new Emitter();

  readonly onResume = this.resumes.subscribe;
  readonly onReload = this.reloads.subscribe;

  constructor(storage: FakeStorage, clock: Clock) {
    this.clock = clock;
    this.state = storage.openState<SystemState>("system", {
      platform: "android",
      languageCodes: ["en"],
      countryCode: "SA",
      uses24HourClock: true,
      timeZone: null,
      utcOffsetMinutes: null,
      direction: "ltr",
      openedUrls: [],
      sharedTexts: [],
    });
  }

  getPlatform(): "android" | "ios" {
    return this.state.get().platform;
  }

  getAppVersion(): string {
    return packageManifest.version;
  }

  getLocale(): SystemLocale {
    const { languageCodes, countryCode, uses24HourClock, timeZone } =
      this.state.get();
    return {
      languageCodes,
      countryCode,
      uses24HourClock,
      timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    };
  }

  getUtcOffsetMinutes(): number {
    return (
      this.state.get().utcOffsetMinutes ??
      -new Date(this.clock.getTime()).getTimezoneOffset()
    );
  }

  getSecureRandomHex(byteCount: number): string {
    const bytes = crypto.getRandomValues(new Uint8Array(byteCount));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join(
      "",
    );
  }

  applyLayoutDirection(direction: "ltr" | "rtl"): void {
    if (direction === this.state.get().direction) return;
    this.state.update({ direction });
    this.reloadApp();
  }

  reloadApp(): void {
    this.reloads.emit();
  }

  /** Simulates the app returning to the foreground. */
  resumeApp(): void {
    this.resumes.emit();
  }

  openAppSettings(): Promise<void> {
    return this.openUrl("app-settings:");
  }

  async openUrl(url: string): Promise<void> {
    this.state.update({ openedUrls: [...this.state.get().openedUrls, url] });
  }

  async shareText(text: string): Promise<void> {
    this.state.update({ sharedTexts: [...this.state.get().sharedTexts, text] });
  }
}
