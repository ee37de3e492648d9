import { setAlarmMode } from "../dev/alarms/setAlarmMode";
import {
  createFakeServices,
  type FakeDevice,
  type FakeServices,
} from "../dev/createFakeServices";
import { type DeviceSetup, prepareDevice } from "../dev/prepareDevice";
import { AlarmEngine } from "../src/core/alarm/AlarmEngine";
import { startAlarmEngine } from "../src/core/alarm/startAlarmEngine";
import { Database } from "../src/core/database/Database";
import { listRecentWakeRecords } from "../src/core/database/repositories/wakeRepository";
import { createI18n } from "../src/core/i18n/createI18n";
import { Formatter } from "../src/core/i18n/Formatter";
import { findForemostWake } from "../src/domain/wake/alarmSelectors";
import type { AlarmMode } from "../src/models/alarm";
import type { WakeDeadline } from "../src/models/buddy";
import type { AppNotification } from "../src/models/notification";
import type { AlarmAction, AlarmState, AlarmStatus } from "../src/models/wake";
import { createTestDevice } from "./createTestDevice";
import { parseTime } from "./time";

interface PhoneSetup extends DeviceSetup {
  mode?: AlarmMode;
  reminders?: AppNotification[];
}

const i18n = createI18n("en");

/** Runs the real alarm engine, without React, the evening before a 07:30 wake. */
export async function launchAlarmPhone(setup: PhoneSetup = {}) {
  const device = await createTestDevice(setup.time ?? "2027-01-10T22:00");
  const phone = new AlarmTestPhone(device, setup.reminders ?? []);
  setAlarmMode(phone.services, setup.mode ?? "android");
  await prepareDevice(phone.services, setup);
  await phone.openApp();
  return phone;
}

class AlarmTestPhone {
  services!: FakeServices;
  database!: Database;
  engine!: AlarmEngine;
  state!: AlarmState;
  status!: AlarmStatus;
  alertedWakeIds = new Set<string>();
  buddyDeadlines: WakeDeadline[] = [];
  private readonly device: FakeDevice;
  private readonly reminders: AppNotification[];
  private startup: Promise<void> | null = null;

  constructor(device: FakeDevice, reminders: AppNotification[]) {
    this.device = device;
    this.reminders = reminders;
    this.killProcess();
  }

  /** The OS goes on, and starts a new process for its background tasks. */
  killProcess() {
    this.startup = null;
    this.services = createFakeServices(this.device);
    this.database = new Database(this.services.sqlite);
    const startApp = () => (this.startup ??= this.startEngine());
    this.services.alarms.registerBackgroundTask(startApp);
    this.services.notifications.registerBackgroundTask(startApp);
  }

  async openApp() {
    if (this.startup) this.services.system.resumeApp();
    await (this.startup ??= this.startEngine());
    await this.advanceBy(0);
  }

  advanceTo(time: string) {
    return this.services.clock.advanceTo(parseTime(time));
  }

  advanceBy(durationMs: number) {
    return this.services.clock.advanceBy(durationMs);
  }

  /** Acts on the wake that the alarm screen shows, or else on the next one. */
  async dispatchActions(...types: AlarmAction["type"][]) {
    for (const type of types) {
      const wake =
        findForemostWake(this.state)?.wake ?? this.state.upcomingWakes[0];
      this.engine.dispatchAction(wake.id, { type } as AlarmAction);
      await this.advanceBy(0);
    }
  }

  getPhase() {
    return findForemostWake(this.state)?.phase ?? null;
  }

  getSoundingRequest() {
    return this.services.alarms.getSoundingRequest();
  }

  listRecords() {
    return listRecentWakeRecords(this.database, 100);
  }

  private startEngine() {
    const dependencies = {
      services: this.services,
      database: this.database,
      getI18n: () => i18n,
      getFormatter: () => new Formatter(i18n.t, true),
      listReminders: () => this.reminders,
      alertBuddy: async (wakeId: string) => {
        this.alertedWakeIds.add(wakeId);
      },
      holdBuddyAlerts: async (deadlines: WakeDeadline[]) => {
        this.buddyDeadlines = deadlines;
      },
    };
    this.engine = new AlarmEngine(dependencies);
    this.engine.onStateChange((state) => (this.state = state));
    this.engine.onStatusChange((status) => (this.status = status));
    return startAlarmEngine(this.engine, dependencies);
  }
}
