import type { Database as SqlJsDatabase } from "sql.js";

import { Emitter, type Unsubscribe } from "../../../src/core/Emitter";
import { listReminders } from "../../../src/core/reminders/listReminders";
import { MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import { findForemostWake } from "../../../src/domain/wake/alarmSelectors";
import type { AlarmMode } from "../../../src/models/alarm";
import type { Timestamp } from "../../../src/models/time";
import type { WakeState } from "../../../src/models/wake";
import type { SimulationContext } from "../SimulationContext";
import { AppProcess } from "./AppProcess";
import { createOsServices, type OsServices } from "./createOsServices";

/** The time that an opened app gets to synchronize before its screen is judged. */
export const APP_READY_DELAY_MS = 3 * SECOND_MS;
const MAX_TASK_START_DELAY_MS = 2 * SECOND_MS;
/** Doze delays while-idle alarms, which Notifee uses, and not `setAlarmClock`. */
const DOZE_DELAY_MS = 9 * MINUTE_MS;

type BackgroundTask = (process: AppProcess) => Promise<void>;

export interface PhoneOptions {
  /** `alarmKit` is iOS 26, which falls back to notifications while AlarmKit is denied. */
  platform: AlarmMode;
  hasReminders: boolean;
  databaseFile: SqlJsDatabase;
}

/** The life cycle of the app's process on one phone. */
export class SimulatedPhone {
  readonly os: OsServices;
  readonly platform: AlarmMode;
  /** The app has been open for `APP_READY_DELAY_MS`, or a background task has finished. */
  readonly completedRuns = new Emitter();
  readonly commits = new Emitter<ReadonlySet<string>>();
  readonly buddyAlerts = new Emitter<string>();
  process: AppProcess | null = null;
  isAppOpen = false;
  isAppReady = false;
  isDozing = false;
  private readonly context: SimulationContext;
  private readonly hasReminders: boolean;
  private lastDeathElapsedMs = -Infinity;
  private callCountUntilCrash = Infinity;
  private cancelReadyTimer?: Unsubscribe;

  constructor(
    context: SimulationContext,
    { platform, hasReminders, databaseFile }: PhoneOptions,
  ) {
    this.context = context;
    this.platform = platform;
    this.hasReminders = hasReminders;
    this.os = createOsServices(context, platform, databaseFile, () =>
      this.isDozing ? DOZE_DELAY_MS : 0,
    );
    const { alarms, notifications } = this.os;
    alarms.onEvent(async () =>
      this.scheduleBackgroundTask(({ alarmEvents }) => alarmEvents.emit()),
    );
    notifications.onDelivery(async () =>
      this.scheduleBackgroundTask(({ deliveries }) => deliveries.emit()),
    );
    notifications.onPress((press) =>
      this.runBackgroundTask(({ presses }) => presses.emit(press)),
    );
  }

  get runState(): ReturnType<OsServices["alarms"]["state"]["get"]>["runState"] {
    return this.os.alarms.state.get().runState;
  }

  /** By the current wall clock. */
  get lastDeathAt(): Timestamp {
    const { now, elapsedMs } = this.context.timeline;
    return now - (elapsedMs - this.lastDeathElapsedMs);
  }

  /** The wake on the alarm screen. */
  getShownWake(): WakeState | null {
    const state = this.isAppOpen ? this.process?.state : null;
    return state ? findForemostWake(state) : null;
  }

  setRunState(runState: SimulatedPhone["runState"]): void {
    if (runState !== "running") this.killProcess();
    this.os.notifications.setSilenced(runState === "off");
    this.context.zones.runInSystemZone(() =>
      this.os.alarms.setRunState(runState),
    );
  }

  /** Does nothing while the phone is off. */
  openApp(): void {
    if (this.isAppOpen || this.runState === "off") return;
    this.context.recorder.trace?.("app opened");
    if (this.runState === "locked") this.setRunState("running");
    // Leaving the stopped state sends no broadcast before Android 15.
    this.os.alarms.state.update({ runState: "running" });
    this.setAppOpen(true);
    this.cancelReadyTimer = this.context.timeline.startTimer(
      APP_READY_DELAY_MS,
      () => {
        this.isAppReady = true;
        this.completedRuns.emit();
      },
    );
    this.getProcess().enterForeground();
  }

  closeApp(): void {
    if (!this.isAppOpen) return;
    this.context.recorder.trace?.("app closed");
    this.setAppOpen(false);
    this.process?.enterBackground();
  }

  killProcess(): void {
    this.endRuntime();
    this.lastDeathElapsedMs = this.context.timeline.elapsedMs;
    this.os.alarms.handleProcessDeath();
  }

  /** The process dies in place of the service call that follows the next `callCount`. */
  scheduleCrash(callCount: number): void {
    this.callCountUntilCrash = callCount;
  }

  private setAppOpen(isAppOpen: boolean): void {
    this.cancelReadyTimer?.();
    this.isAppOpen = isAppOpen;
    this.isAppReady = false;
    this.isDozing = false;
    this.os.notifications.setSilenced(isAppOpen);
  }

  private scheduleBackgroundTask(task: BackgroundTask): void {
    const { random, timeline } = this.context;
    timeline.startTimer(random.drawInteger(0, MAX_TASK_START_DELAY_MS), () =>
      this.runBackgroundTask(task),
    );
  }

  private async runBackgroundTask(task: BackgroundTask): Promise<void> {
    const { statusByCondition } = this.os.alarms.state.get();
    if (this.runState !== "running" || statusByCondition.battery === "denied")
      return;
    const process = this.getProcess();
    await process.runBackgroundTask(() => task(process));
    // A commit during the task starts a synchronization that the task does not await.
    await this.context.timeline.waitFor(0);
    if (process.isAlive) this.completedRuns.emit();
  }

  private getProcess(): AppProcess {
    return (this.process ??= new AppProcess(this.context, {
      os: this.os,
      listReminders: this.hasReminders ? listReminders : () => [],
      alertBuddy: async (wakeId) => this.buddyAlerts.emit(wakeId),
      handleServiceCall: (methodName) => this.handleServiceCall(methodName),
      handleCommit: (tables) => this.commits.emit(tables),
      reloadApp: () => this.reloadApp(),
    }));
  }

  private handleServiceCall(methodName: string): void {
    if (this.callCountUntilCrash-- > 0) return;
    this.callCountUntilCrash = Infinity;
    this.context.recorder.countEvent("crashPoints", methodName);
    this.killProcess();
  }

  /** A reload starts the engine again only if a root is mounted. */
  private reloadApp(): void {
    const wasOpen = this.isAppOpen;
    this.context.recorder.countEvent("faults", "staleOffsetReload");
    this.endRuntime();
    if (wasOpen) this.openApp();
  }

  private endRuntime(): void {
    this.closeApp();
    this.process?.terminate();
    this.process = null;
    this.context.zones.resetRuntimeZone();
  }
}
