import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { createLazyObject } from "../../createLazyObject";
import type { AppServices } from "../AppServices";
import { deviceAlarms } from "./deviceAlarms";
import { deviceBarcode } from "./deviceBarcode";
import { deviceBilling } from "./deviceBilling";
import { deviceClock } from "./deviceClock";
import { deviceDocuments } from "./deviceDocuments";
import { deviceLocation } from "./deviceLocation";
import { deviceNetwork } from "./deviceNetwork";
import { deviceNotifications } from "./deviceNotifications";
import { devicePhotos } from "./devicePhotos";
import { devicePush } from "./devicePush";
import { deviceSecureStore } from "./deviceSecureStore";
import { deviceSound } from "./deviceSound";
import { deviceSqlite } from "./deviceSqlite";
import { deviceSystem } from "./deviceSystem";
import { deviceVision } from "./deviceVision";
import { deviceWidget } from "./deviceWidget";

export function createDeviceServices(): AppServices {
  const keyValueStore = createAsyncStorage("bukoor");
  return createLazyObject<AppServices>({
    clock: () => deviceClock,
    getRandom: () => Math.random,
    system: () => deviceSystem,
    sqlite: () => deviceSqlite,
    keyValueStore: () => keyValueStore,
    secureStore: () => deviceSecureStore,
    alarms: () => deviceAlarms,
    notifications: () => deviceNotifications,
    sound: () => deviceSound,
    location: () => deviceLocation,
    network: () => deviceNetwork,
    barcode: () => deviceBarcode,
    photos: () => devicePhotos,
    documents: () => deviceDocuments,
    widget: () => deviceWidget,
    billing: () => deviceBilling,
    push: () => devicePush,
    vision: () => deviceVision,
  });
}
