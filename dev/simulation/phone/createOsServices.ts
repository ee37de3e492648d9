import type { Database as SqlJsDatabase } from "sql.js";

import type { Clock } from "../../../src/core/platform/Clock";
import type { AlarmMode } from "../../../src/models/alarm";
import { setAlarmMode } from "../../alarms/setAlarmMode";
import { FakeAlarms } from "../../FakeAlarms";
import { FakeKeyValueStore } from "../../FakeKeyValueStore";
import { FakeNetwork } from "../../FakeNetwork";
import { FakeStorage, type StoredState } from "../../FakeStorage";
import { FakeSystem } from "../../FakeSystem";
import type { SimulationContext } from "../SimulationContext";
import { AudibleNotifications } from "./AudibleNotifications";
import { CachingSqlite } from "./CachingSqlite";

/** The stand-ins that outlive the app's processes. */
export interface OsServices {
  alarms: FakeAlarms;
  notifications: AudibleNotifications;
  keyValueStore: FakeKeyValueStore;
  sqlite: CachingSqlite;
  system: FakeSystem;
}

/** Skips serialization, because each stand-in is created only once per phone. */
class MemoryStorage extends FakeStorage {
  override openState<State extends object>(
    _key: string,
    initialState: State,
  ): StoredState<State> {
    let state = initialState;
    return {
      get: () => state,
      update(changes) {
        state = { ...state, ...changes };
      },
    };
  }
}

export function createOsServices(
  { timeline, zones }: SimulationContext,
  mode: AlarmMode,
  databaseFile: SqlJsDatabase,
  getNotificationDelayMs: () => number,
): OsServices {
  function createSystemClock(getExtraDelayMs: () => number): Clock {
    return timeline.createClock((delayMs, callback) =>
      timeline.startTimer(delayMs + getExtraDelayMs(), () =>
        zones.runInSystemZone(callback),
      ),
    );
  }

  const storage = new MemoryStorage();
  const clock = createSystemClock(() => 0);
  const environment = {
    storage,
    clock,
    system: new FakeSystem(storage, clock),
    network: new FakeNetwork(storage),
    secureStore: new FakeKeyValueStore(storage, "secureStore"),
  };
  const os = {
    alarms: new FakeAlarms(environment),
    notifications: new AudibleNotifications({
      ...environment,
      clock: createSystemClock(getNotificationDelayMs),
    }),
    keyValueStore: new FakeKeyValueStore(storage, "keyValueStore"),
    sqlite: new CachingSqlite(databaseFile),
    system: environment.system,
  };
  setAlarmMode(os, mode);
  return os;
}
