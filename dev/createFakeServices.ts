import type { AppServices } from "../src/core/platform/AppServices";
import type { Timestamp } from "../src/models/time";
import { FakeVision } from "../test/FakeVision";
import { FakeAlarms } from "./FakeAlarms";
import { FakeBarcode } from "./FakeBarcode";
import { FakeBilling } from "./FakeBilling";
import { FakeClock } from "./FakeClock";
import { FakeDocuments } from "./FakeDocuments";
import { FakeKeyValueStore } from "./FakeKeyValueStore";
import { FakeLocation } from "./FakeLocation";
import { FakeNetwork } from "./FakeNetwork";
import { FakeNotifications } from "./FakeNotifications";
import { FakePhotos } from "./FakePhotos";
import { FakePush } from "./FakePush";
import { FakeSound } from "./FakeSound";
import type { FakeSqlite } from "./FakeSqlite";
import { FakeStorage, type StorageBackend } from "./FakeStorage";
import { FakeSystem } from "./FakeSystem";
import { FakeWidget } from "./FakeWidget";

export interface FakeServices extends AppServices {
  storage: FakeStorage;
  clock: FakeClock;
  system: FakeSystem;
  sqlite: FakeSqlite;
  keyValueStore: FakeKeyValueStore;
  secureStore: FakeKeyValueStore;
  alarms: FakeAlarms;
  notifications: FakeNotifications;
  sound: FakeSound;
  location: FakeLocation;
  network: FakeNetwork;
  barcode: FakeBarcode;
  photos: FakePhotos;
  documents: FakeDocuments;
  widget: FakeWidget;
  billing: FakeBilling;
  push: FakePush;
  vision: FakeVision;
}

/** What a simulated phone keeps when the app's process ends. */
export interface FakeDevice {
  backend: StorageBackend;
  sqlite: FakeSqlite;
  /** The clock's time until it is first moved. */
  initialTime: Timestamp;
  getRandom?: AppServices["getRandom"];
}

/** Builds the services of one app process. Call it again to simulate a restart. */
export function createFakeServices({
  backend,
  sqlite,
  initialTime,
  getRandom = Math.random,
}: FakeDevice): FakeServices {
  const storage = new FakeStorage(backend);
  const clock = new FakeClock(storage, initialTime);
  const environment = {
    storage,
    clock,
    system: new FakeSystem(storage, clock),
    network: new FakeNetwork(storage),
    secureStore: new FakeKeyValueStore(storage, "secureStore"),
  };
  return {
    ...environment,
    getRandom,
    sqlite,
    keyValueStore: new FakeKeyValueStore(storage, "keyValueStore"),
    alarms: new FakeAlarms(environment),
    notifications: new FakeNotifications(environment),
    sound: new FakeSound(environment),
    location: new FakeLocation(storage),
    barcode: new FakeBarcode(environment),
    photos: new FakePhotos(environment),
    documents: new FakeDocuments(environment),
    widget: new FakeWidget(environment),
    billing: new FakeBilling(environment),
    push: new FakePush(environment),
    vision: new FakeVision(environment),
  };
}
