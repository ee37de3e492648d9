import { AsyncEmitter } from "../src/core/AsyncEmitter";
import type { Unsubscribe } from "../src/core/Emitter";
import type { AlarmService } from "../src/core/platform/AlarmService";
import type {
  AlarmRequest,
  AlarmSnapshot,
  NativeConditionName,
} from "../src/models/alarm";
import type { PermissionStatus } from "../src/models/notification";
import type { Timestamp } from "../src/models/time";
import { alarmKitModel, followTimeChange } from "./alarms/alarmKitModel";
import {
  type AlarmOsModel,
  type AlarmRecord,
  createEntry,
  hasStarted,
  isActive,
  recordEvent,
  resolveDueAt,
  unscheduleEntry,
} from "./alarms/alarmRecord";
import { androidModel } from "./alarms/androidModel";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";

const ANDROID_CONDITIONS: NativeConditionName[] = [
  "exactAlarms",
  "fullScreen",
  "channel",
  "doNotDisturb",
  "battery",
];

interface PhoneState {
  /** A condition that is absent is granted. */
  statusByCondition: Partial<Record<NativeConditionName, PermissionStatus>>;
  /** The user's answer to the system prompt. */
  promptAnswer: "granted" | "denied";
  /** False simulates iOS before 26. */
  hasAlarmKit: boolean;
  manufacturer: string;
  failsRegistration: boolean;
  failsWrites: boolean;
  /** `locked` is the time between boot and the first unlock. */
  runState: "running" | "forceStopped" | "off" | "locked";
  isScreenReady: boolean;
}

/** A model of the native module on the platform that `system` reports. */
export class FakeAlarms implements AlarmService {
  readonly state: StoredState<PhoneState>;
  readonly record: StoredState<AlarmRecord>;
  private readonly environment: FakeEnvironment;
  private readonly events = new AsyncEmitter();
  private cancelTimer?: Unsubscribe;
  private startApp?: () => Promise<unknown>;

  readonly onEvent = this.events.subscribe;

  constructor(environment: FakeEnvironment) {
    this.environment = environment;
    this.state = environment.storage.openState<PhoneState>("alarms", {
      statusByCondition: {},
      promptAnswer: "granted",
      hasAlarmKit: true,
      manufacturer: "google",
      failsRegistration: false,
      failsWrites: false,
      runState: "running",
      isScreenReady: false,
    });
    this.record = environment.storage.openState<AlarmRecord>("alarmRecord", {
      entries: [],
      state: "",
      events: [],
      nextEventId: 1,
    });
    this.startCallbackTimer();
  }

  async replaceRequests(
    requests: AlarmRequest[],
    state: string,
  ): Promise<void> {
    this.reconcile((record) => {
      const stoppedWakeIds = record.events
        .filter(({ type }) => type === "stopped")
        .map(({ wakeId }) => wakeId);
      const entryById = new Map(
        record.entries.map((entry) => [entry.request.id, entry]),
      );
      record.state = state;
      record.entries = requests
        .filter(({ wakeId }) => !stoppedWakeIds.includes(wakeId))
        .map((request) => ({
          ...(entryById.get(request.id) ?? createEntry(request)),
          request,
        }));
    });
    if (this.state.get().failsWrites) throw new Error("STORAGE_FAILED");
  }

  async getSnapshot(): Promise<AlarmSnapshot> {
    // JavaScript is running, so the phone is unlocked and the app is not stopped.
    if (this.state.get().runState !== "running")
      this.state.update({ runState: "running" });
    this.reconcile();
    const now = this.environment.clock.getTime();
    const { entries, state, events } = this.record.get();
    return {
      requests: entries.map((entry) => ({
        id: entry.request.id,
        dueAt: entry.dueAt,
        isRegistered: entry.isScheduled || isActive(entry, now),
      })),
      state,
      events: [...events],
      conditions: this.listConditions(),
    };
  }

  async acknowledgeEvents(lastEventId: number): Promise<void> {
    this.reconcile((record) => {
      record.events = record.events.filter(({ id }) => id > lastEventId);
    });
  }

  async requestCondition(name: NativeConditionName): Promise<void> {
    if (this.getStatus(name) === "notDetermined")
      this.setCondition(name, this.state.get().promptAnswer);
    else await this.environment.system.openUrl(`app-settings:${name}`);
  }

  reportScreenReady(): void {
    this.state.update({ isScreenReady: true });
  }

  closeAlarmScreen(): void {
    this.state.update({ isScreenReady: false });
  }

  getManufacturer(): string {
    return this.state.get().manufacturer;
  }

  registerBackgroundTask(startApp: () => Promise<unknown>): void {
    this.startApp = startApp;
  }

  listRequests(): AlarmRequest[] {
    return this.record.get().entries.map(({ request }) => request);
  }

  listConditions(): AlarmSnapshot["conditions"] {
    const iosNames = this.state.get().hasAlarmKit ? ["alarmKit" as const] : [];
    const names = this.isAndroid() ? ANDROID_CONDITIONS : iosNames;
    return names.map((name) => ({ name, status: this.getStatus(name) }));
  }

  /** The requests that the OS is playing now. Only AlarmKit plays several. */
  listSoundingRequests(): AlarmRequest[] {
    if (this.isHalted()) return [];
    return this.getModel()
      .listSoundingEntries(this.record.get(), this.environment.clock.getTime())
      .map(({ request }) => request);
  }

  getSoundingRequest(): AlarmRequest | null {
    return this.listSoundingRequests()[0] ?? null;
  }

  setCondition(name: NativeConditionName, status: PermissionStatus): void {
    const { statusByCondition } = this.state.get();
    this.state.update({
      statusByCondition: { ...statusByCondition, [name]: status },
    });
    if (!this.canSchedule()) this.cancelSystemAlarms();
    else if (name === "exactAlarms") this.sendBroadcast();
    // Android delivers the alarms that it withheld. No other grant runs app code.
    else if (name === "battery") this.reconcile();
  }

  /** Simulates a force stop (Android), a shutdown, a boot or the first unlock. */
  setRunState(runState: PhoneState["runState"]): void {
    const wasOff = this.state.get().runState === "off";
    this.state.update({ runState });
    if (this.isAndroid()) this.sendBroadcast();
    // Apple does not say that an alert resumes after a boot.
    else if (wasOff) this.dropAlerts();
  }

  /** Android: a system broadcast, such as the one after an app update. */
  sendBroadcast(): void {
    this.reconcile();
    this.startHeadlessTask();
  }

  /** Call after the clock has jumped from `previousTime`, or the time zone has changed. */
  handleTimeChange(previousTime: Timestamp): void {
    const now = this.environment.clock.getTime();
    if (this.isAndroid()) this.sendBroadcast();
    else
      this.changeRecord((record) =>
        followTimeChange(record, previousTime, now),
      );
  }

  /** Android: the sound ends with the process, until the watchdog or another reconcile. */
  handleProcessDeath(): void {
    const request = this.getSoundingRequest();
    if (!request || !this.isAndroid()) return;
    const now = this.environment.clock.getTime();
    this.changeRecord(({ entries }) => {
      for (const entry of entries)
        if (hasStarted(entry, now))
          entry.soundsAt = now + request.restartDelayMs;
    });
  }

  /** AlarmKit: ends every alert without running the stop intent. */
  dropAlerts(): void {
    const now = this.environment.clock.getTime();
    this.changeRecord(({ entries }) => {
      for (const entry of entries)
        if (hasStarted(entry, now)) entry.soundsAt = null;
    });
  }

  /** Android: a tap on the "Are you awake?" notification. */
  pressCheckNotification(): void {
    this.changeSoundingRequest((record, request, now) => {
      if (request.type !== "check") return;
      record.entries = record.entries.filter(
        (entry) =>
          entry.request === request || entry.request.wakeId !== request.wakeId,
      );
      for (const entry of record.entries)
        entry.isExpired ||= entry.request.id === request.id;
      recordEvent(record, "pressed", request, now);
    });
  }

  /** AlarmKit: the alert's stop button, or a hardware button. */
  pressSystemStop(): void {
    this.changeSoundingRequest((record, { wakeId, restartDelayMs }, now) => {
      for (const entry of record.entries) {
        const isDue = entry.isFired || hasStarted(entry, now);
        if (entry.request.wakeId === wakeId && isDue)
          entry.soundsAt = now + restartDelayMs;
      }
    });
  }

  pressPlainStop(): void {
    this.changeSoundingRequest((record, request, now) => {
      record.entries = record.entries.filter(
        (entry) => entry.request.wakeId !== request.wakeId,
      );
      recordEvent(record, "stopped", request, now);
    });
  }

  private changeSoundingRequest(
    change: (record: AlarmRecord, request: AlarmRequest, now: number) => void,
  ): void {
    const request = this.getSoundingRequest();
    const now = this.environment.clock.getTime();
    if (request) this.reconcile((record) => change(record, request, now));
  }

  private reconcile(change?: (record: AlarmRecord) => void): void {
    const now = this.environment.clock.getTime();
    const model = this.getModel();
    const { nextEventId } = this.record.get();
    this.changeRecord((record) => {
      change?.(record);
      for (const entry of record.entries)
        if (!entry.isFired) entry.dueAt = resolveDueAt(entry.request);
      if (this.canSchedule()) {
        model.markDueEntries(record, now);
        for (const entry of record.entries) model.scheduleEntry(entry, now);
      } else {
        record.entries.forEach(unscheduleEntry);
      }
    });
    if (this.record.get().nextEventId > nextEventId) this.startHeadlessTask();
  }

  private cancelSystemAlarms(): void {
    this.changeRecord(({ entries }) => entries.forEach(unscheduleEntry));
  }

  /** Mutates in place, so that `change` takes effect in memory when writes fail. */
  private changeRecord(change: (record: AlarmRecord) => void): void {
    const record = this.record.get();
    change(record);
    if (!this.state.get().failsWrites) this.record.update(record);
    this.startCallbackTimer();
  }

  private startCallbackTimer(): void {
    const { clock } = this.environment;
    const now = clock.getTime();
    const times = this.record
      .get()
      .entries.filter(({ isScheduled }) => isScheduled)
      .flatMap(this.getModel().listCallbackTimes)
      .filter((time) => time > now);
    this.cancelTimer?.();
    if (times.length === 0) return;
    this.cancelTimer = clock.startTimer(Math.min(...times) - now, () =>
      this.reconcile(),
    );
  }

  private async startHeadlessTask(): Promise<void> {
    if (!this.isAndroid() || this.state.get().runState !== "running") return;
    await this.startApp?.();
    await this.events.emit();
  }

  private canSchedule(): boolean {
    const { failsRegistration, hasAlarmKit } = this.state.get();
    if (failsRegistration) return false;
    if (!this.isAndroid())
      return hasAlarmKit && this.getStatus("alarmKit") === "granted";
    return (
      !this.isHalted() &&
      this.getStatus("exactAlarms") === "granted" &&
      this.getStatus("battery") === "granted"
    );
  }

  private isHalted(): boolean {
    const { runState } = this.state.get();
    return (
      runState === "off" || (runState === "forceStopped" && this.isAndroid())
    );
  }

  private getStatus(name: NativeConditionName): PermissionStatus {
    return this.state.get().statusByCondition[name] ?? "granted";
  }

  private getModel(): AlarmOsModel {
    return this.isAndroid() ? androidModel : alarmKitModel;
  }

  private isAndroid(): boolean {
    return this.environment.system.getPlatform() === "android";
  }
}
