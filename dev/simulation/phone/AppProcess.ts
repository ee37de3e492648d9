import type { AlarmDependencies } from "../../../src/core/alarm/AlarmDependencies";
import { AlarmEngine } from "../../../src/core/alarm/AlarmEngine";
import { startAlarmEngine } from "../../../src/core/alarm/startAlarmEngine";
import { AsyncEmitter } from "../../../src/core/AsyncEmitter";
import { Database } from "../../../src/core/database/Database";
import { Emitter, type Unsubscribe } from "../../../src/core/Emitter";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { Formatter } from "../../../src/core/i18n/Formatter";
import type { SqlConnection } from "../../../src/core/platform/SqliteService";
import type { NotificationPress } from "../../../src/models/notification";
import type { AlarmState, AlarmStatus } from "../../../src/models/wake";
import type { Playback } from "../../FakeSound";
import type { SimulationContext } from "../SimulationContext";
import type { OsServices } from "./createOsServices";

const i18n = createI18n("en");
const formatter = new Formatter(i18n.t, true);

export const PROCESS_ENDED_MESSAGE = "The simulated process has ended";

/** The phone, as a process uses it. */
export interface ProcessHost extends Pick<
  AlarmDependencies,
  "listReminders" | "alertBuddy"
> {
  os: OsServices;
  /** May terminate the process, in which case the call has no effect. */
  handleServiceCall(methodName: string): void;
  handleCommit(tables: ReadonlySet<string>): void;
  reloadApp(): void;
}

/** One JavaScript runtime with the real engine. After `terminate`, none of its code has an effect. */
export class AppProcess {
  readonly engine: AlarmEngine;
  readonly database: Database;
  readonly alarmEvents = new AsyncEmitter();
  readonly deliveries = new AsyncEmitter();
  readonly presses = new AsyncEmitter<NotificationPress>();
  readonly playbacks = new Set<Playback>();
  /** What the screens render. */
  state: AlarmState | null = null;
  status: AlarmStatus | null = null;
  isAlive = true;
  private readonly context: SimulationContext;
  private readonly host: ProcessHost;
  private readonly dependencies: AlarmDependencies;
  private readonly resumes = new Emitter();
  private readonly overdueCallbacks = new Set<() => void>();
  private startup: Promise<void> | null = null;
  private isForeground = false;
  private taskCount = 0;

  constructor(context: SimulationContext, host: ProcessHost) {
    this.context = context;
    this.host = host;
    this.database = new Database({
      openConnection: () => this.openConnection(),
    });
    this.dependencies = {
      services: this.createServices(),
      database: this.database,
      getI18n: () => i18n,
      getFormatter: () => formatter,
      listReminders: host.listReminders,
      alertBuddy: host.alertBuddy,
      holdBuddyAlerts: async () => {},
    };
    this.database.onChange(host.handleCommit);
    this.engine = new AlarmEngine(this.dependencies);
    this.engine.onStateChange((state) => (this.state = state));
    this.engine.onStatusChange((status) => (this.status = status));
  }

  enterForeground(): void {
    this.isForeground = true;
    if (this.startup) this.resumes.emit();
    this.resumeRuntime();
  }

  enterBackground(): void {
    this.isForeground = false;
    this.playbacks.clear();
  }

  async runBackgroundTask(task: () => Promise<void>): Promise<void> {
    this.taskCount++;
    await this.resumeRuntime();
    await task();
    this.taskCount--;
  }

  terminate(): void {
    this.isAlive = false;
  }

  private resumeRuntime(): Promise<void> {
    for (const callback of this.overdueCallbacks) callback();
    this.overdueCallbacks.clear();
    return (this.startup ??= startAlarmEngine(this.engine, this.dependencies));
  }

  private createServices(): AlarmDependencies["services"] {
    const { os, reloadApp } = this.host;
    const { timeline, zones } = this.context;
    return {
      alarms: this.interceptCalls(os.alarms, {
        onEvent: this.alarmEvents.subscribe,
      }),
      notifications: this.interceptCalls(os.notifications, {
        onPress: this.presses.subscribe,
        onDelivery: this.deliveries.subscribe,
      }),
      keyValueStore: this.interceptCalls(os.keyValueStore, {}),
      clock: timeline.createClock((delayMs, callback) =>
        this.startTimer(delayMs, callback),
      ),
      system: Object.assign(Object.create(os.system), {
        getLocale: () => ({
          ...os.system.state.get(),
          timeZone: zones.systemZone,
        }),
        getUtcOffsetMinutes: () =>
          zones.runInSystemZone(() => os.system.getUtcOffsetMinutes()),
        onResume: this.resumes.subscribe,
        reloadApp: () => this.isAlive && reloadApp(),
      }),
      sound: {
        loopSound: (sound, volumePercent) => {
          const playback = { sound, volumePercent };
          if (this.isForeground) this.playbacks.add(playback);
          return () => this.playbacks.delete(playback);
        },
      },
    };
  }

  /** Makes each asynchronous method of `service` a point at which the process can die. */
  private interceptCalls<Service extends object>(
    service: Service,
    overrides: Partial<Service>,
  ): Service {
    return new Proxy(service, {
      get: (_target, methodName: string) =>
        Reflect.get(overrides, methodName) ??
        ((...parameters: unknown[]) => {
          if (!this.survivesCall(methodName)) return new Promise(() => {});
          const method = Reflect.get(service, methodName) as CallableFunction;
          return this.context.zones.runInSystemZone(() =>
            Reflect.apply(method, service, parameters),
          );
        }),
    });
  }

  private openConnection(): SqlConnection {
    const connection = this.host.os.sqlite.openConnection();
    return {
      ...connection,
      execute: (sql, parameters) => {
        const isAlive =
          sql === "COMMIT" ? this.survivesCall(sql) : this.isAlive;
        // The rollback stands for SQLite's recovery from its journal.
        if (!isAlive && sql !== "ROLLBACK")
          throw new Error(PROCESS_ENDED_MESSAGE);
        return connection.execute(sql, parameters);
      },
    };
  }

  private survivesCall(methodName: string): boolean {
    if (this.isAlive) this.host.handleServiceCall(methodName);
    return this.isAlive;
  }

  /** React Native runs timers only in the foreground and during a background task. */
  private startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const cancelTimer = this.context.timeline.startTimer(delayMs, () => {
      if (!this.isAlive) return;
      if (this.isForeground || this.taskCount > 0) callback();
      else this.overdueCallbacks.add(callback);
    });
    return () => {
      cancelTimer();
      this.overdueCallbacks.delete(callback);
    };
  }
}
