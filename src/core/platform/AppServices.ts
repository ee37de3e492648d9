import type { AlarmService } from "./AlarmService";
import type { BarcodeService } from "./BarcodeService";
import type { BillingService } from "./BillingService";
import type { Clock } from "./Clock";
import type { DocumentService } from "./DocumentService";
import type { KeyValueStore } from "./KeyValueStore";
import type { LocationService } from "./LocationService";
import type { NetworkService } from "./NetworkService";
import type { NotificationService } from "./NotificationService";
import type { PhotoService } from "./PhotoService";
import type { PushService } from "./PushService";
import type { SoundService } from "./SoundService";
import type { SqliteService } from "./SqliteService";
import type { SystemService } from "./SystemService";
import type { VisionService } from "./VisionService";
import type { WidgetService } from "./WidgetService";

/** Everything outside JavaScript that the app uses. An entry point builds it. */
export interface AppServices {
  clock: Clock;
  /** Returns a number in [0, 1). Not for secrets. */
  getRandom: () => number;
  system: SystemService;
  sqlite: SqliteService;
  keyValueStore: KeyValueStore;
  /** The keychain. */
  secureStore: KeyValueStore;
  alarms: AlarmService;
  notifications: NotificationService;
  sound: SoundService;
  location: LocationService;
  network: NetworkService;
  barcode: BarcodeService;
  photos: PhotoService;
  documents: DocumentService;
  widget: WidgetService;
  billing: BillingService;
  push: PushService;
  vision: VisionService;
}
