import { HOUR_MS, MINUTE_MS } from "../../domain/time/units";
import {
  getNextTransitionTime,
  listBuddyDeadlines,
  listOngoingMisses,
} from "../../domain/wake/alarmSelectors";
import {
  buildAlarmStatus,
  getAlarmMode,
  listUnregistered,
} from "../../domain/wake/alarmStatus";
import {
  adoptNativeTimes,
  applyInputs,
  inferRings,
} from "../../domain/wake/applyInputs";
import {
  buildAlarmRequests,
  selectNativeRequests,
} from "../../domain/wake/buildAlarmRequests";
import type {
  AlarmMode,
  AlarmRequest,
  AlarmSnapshot,
} from "../../models/alarm";
import type { Timestamp } from "../../models/time";
import type {
  AlarmAction,
  AlarmInput,
  AlarmState,
  AlarmStatus,
} from "../../models/wake";
import { Emitter, type Unsubscribe } from "../Emitter";
import { logError } from "../logError";
import { memoizeTranslations } from "../reminders/memoizeTranslations";
import type { AlarmDependencies } from "./AlarmDependencies";
import { AlarmPlanCache } from "./AlarmPlanCache";
import { createAlarmTexts, createNoticeTexts } from "./alarmTexts";
import { createSerialTask } from "./createSerialTask";
import { ForegroundSound } from "./ForegroundSound";
import { NotificationWriter } from "./NotificationWriter";
import { recordWakes } from "./recordWakes";
import { parseAlarmState, RequestWriter } from "./RequestWriter";
import { hasStaleUtcOffset } from "./staleUtcOffset";

const RETRY_DELAY_MS = MINUTE_MS;
const MAX_TIMER_DELAY_MS = 24 * HOUR_MS;

interface Reading {
  state: AlarmState;
  mode: AlarmMode;
  snapshot: AlarmSnapshot;
  now: Timestamp;
}

/** What one write of the native list leaves for the notifications and the status. */
interface Registration {
  /** Null if the native module could not be read. */
  state: AlarmState | null;
  mode: AlarmMode;
  requests: AlarmRequest[];
  snapshot: AlarmSnapshot;
  hasFailed: boolean;
}

/**
 * The only writer of alarms and scheduled notifications. The native list and
 * the notifications have separate queues, so that dozens of slow notification
 * calls never delay stopping the sound.
 */
export class AlarmEngine {
  private readonly dependencies: AlarmDependencies;
  private readonly planCache: AlarmPlanCache;
  private readonly requestWriter: RequestWriter;
  private readonly notificationWriter: NotificationWriter;
  private readonly foregroundSound: ForegroundSound;
  private readonly stateChanges = new Emitter<AlarmState>();
  private readonly statusChanges = new Emitter<AlarmStatus>();
  private readonly syncRequests = createSerialTask("syncRequests", () =>
    this.writeRequests(),
  );
  private readonly syncNotifications = createSerialTask(
    "syncNotifications",
    () => this.writeNotifications(),
  );
  /** Once read, memory is authoritative: a failed write must not undo an answer. */
  private state: AlarmState | null = null;
  private registration: Registration;
  private pendingInputs: AlarmInput[] = [];
  private cancelTimer?: Unsubscribe;

  readonly onStateChange = this.stateChanges.subscribe;
  readonly onStatusChange = this.statusChanges.subscribe;

  constructor(dependencies: AlarmDependencies) {
    const { services } = dependencies;
    this.dependencies = dependencies;
    this.planCache = new AlarmPlanCache(dependencies);
    this.requestWriter = new RequestWriter(services.alarms);
    this.notificationWriter = new NotificationWriter(services);
    this.foregroundSound = new ForegroundSound(services.sound);
    this.registration = {
      state: null,
      mode: getAlarmMode(services.system.getPlatform(), []),
      requests: [],
      snapshot: { requests: [], state: "", events: [], conditions: [] },
      hasFailed: true,
    };
  }

  /** Brings the state up to date without the database or the planner, and writes nothing. */
  async restoreState(): Promise<AlarmState> {
    return (await this.readState()).state;
  }

  /** Makes the next `syncAlarms` read the database again. */
  invalidatePlan(): void {
    this.planCache.invalidatePlan();
  }

  /** Makes the next `syncAlarms` start the sound again, which iOS ends in the background. */
  resetForegroundSound(): void {
    this.foregroundSound.stopPlayback();
  }

  dispatchAction(wakeId: string, action: AlarmAction): Promise<void> {
    const occurredAt = this.dependencies.services.clock.getTime();
    this.pendingInputs.push({ ...action, wakeId, occurredAt });
    return this.syncAlarms();
  }

  /** Makes the OS hold what the state and the plan ask for. Idempotent; never rejects. */
  async syncAlarms(): Promise<void> {
    await this.syncRequests();
    await Promise.all([this.syncNotifications(), this.syncBuddyAlerts()]);
  }

  private async syncBuddyAlerts(): Promise<void> {
    if (!this.state) return;
    const { alertBuddy, holdBuddyAlerts } = this.dependencies;
    await Promise.all([
      holdBuddyAlerts(listBuddyDeadlines(this.state)),
      ...listOngoingMisses(this.state).map(({ wake }) => alertBuddy(wake.id)),
    ]);
  }

  private async readSnapshot(): Promise<AlarmSnapshot> {
    try {
      return await this.dependencies.services.alarms.getSnapshot();
    } catch (error) {
      // Without a state, a write would erase the stored one.
      if (!this.state) throw error;
      logError("getSnapshot", error);
      return { ...this.registration.snapshot, requests: [], events: [] };
    }
  }

  private async readState(): Promise<Reading> {
    const { clock, system } = this.dependencies.services;
    const snapshot = await this.readSnapshot();
    const mode = getAlarmMode(system.getPlatform(), snapshot.conditions);
    const hasChain =
      mode === "notifications" &&
      (await this.notificationWriter.getPermission()).status === "granted";
    const now = clock.getTime();
    const previousState = adoptNativeTimes(
      this.state ?? parseAlarmState(snapshot),
      snapshot,
    );
    const inputs = [
      ...(hasChain ? inferRings(previousState.upcomingWakes, now) : []),
      ...this.pendingInputs.splice(0),
    ];
    const state = applyInputs(previousState, snapshot.events, inputs, now);
    this.setState(state);
    return { state, mode, snapshot, now };
  }

  private async writeRequests(): Promise<void> {
    const { services, database, getI18n } = this.dependencies;
    this.startTimer(RETRY_DELAY_MS);
    const reading = await this.readState();
    const { mode, now } = reading;
    let { state, snapshot } = reading;
    // A plan built with a stale offset could omit the next wake.
    let hasFailed = hasStaleUtcOffset(services);

    try {
      if (!hasFailed) state = this.planCache.applyPlan(state, mode, now);
    } catch (error) {
      logError("Loading the alarm plan", error);
      hasFailed = true;
    }
    this.setState(state);

    const texts = createAlarmTexts(memoizeTranslations(getI18n().t));
    const requests = buildAlarmRequests(state, mode, texts);
    try {
      snapshot = await this.requestWriter.writeRequests(
        selectNativeRequests(requests, mode),
        state,
        snapshot,
      );
    } catch (error) {
      logError("Writing the alarm requests", error);
      hasFailed = true;
    }
    this.registration = { state, mode, requests, snapshot, hasFailed };

    this.setState(recordWakes(database, this.state ?? state));
    this.startTimer(
      Math.min(
        getNextTransitionTime(state) - services.clock.getTime(),
        hasFailed ? RETRY_DELAY_MS : MAX_TIMER_DELAY_MS,
      ),
    );
    this.foregroundSound.playCurrentRequest(
      // Android plays the list itself, unless it could not register it.
      mode === "android" ? listUnregistered(requests, snapshot) : requests,
      now,
    );
  }

  private async writeNotifications(): Promise<void> {
    const { getI18n, getFormatter } = this.dependencies;
    const { registration, notificationWriter } = this;
    const { state } = registration;
    const pendingNotificationIds = state
      ? await notificationWriter.writeNotifications({
          ...registration,
          state,
          reminders: this.planCache.listReminders(),
          texts: createNoticeTexts(
            memoizeTranslations(getI18n().t),
            getFormatter(),
          ),
        })
      : [];
    this.statusChanges.emit(
      buildAlarmStatus(state?.upcomingWakes ?? [], {
        ...registration,
        permission: await notificationWriter.getPermission(),
        pendingNotificationIds,
      }),
    );
  }

  /** Moves an open screen on at each deadline. Ringing never depends on this timer. */
  private startTimer(delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.dependencies.services.clock.startTimer(
      delayMs,
      () => this.syncAlarms(),
    );
  }

  private setState(state: AlarmState): void {
    if (state === this.state) return;
    this.state = state;
    this.stateChanges.emit(state);
  }
}
