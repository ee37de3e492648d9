import { INITIAL_ALARM_STATE } from "../../domain/wake/reduceAlarmState";
import type { AlarmRequest, AlarmSnapshot } from "../../models/alarm";
import type { AlarmState } from "../../models/wake";
import { logError } from "../logError";
import type { AlarmService } from "../platform/AlarmService";

/** A field that a later version adds gets its initial value. */
export function parseAlarmState({ state }: AlarmSnapshot): AlarmState {
  try {
    return { ...INITIAL_ALARM_STATE, ...JSON.parse(state || "{}") };
  } catch (error) {
    logError("Parsing the alarm state", error);
    return INITIAL_ALARM_STATE;
  }
}

/** Stores the request list and the state in the native module, unless it already has them. */
export class RequestWriter {
  private readonly alarms: AlarmService;
  private storedRequestsJson: string | null = null;

  constructor(alarms: AlarmService) {
    this.alarms = alarms;
  }

  /** `state` must include the events of `snapshot`. Resolves to the read-back. */
  async writeRequests(
    requests: AlarmRequest[],
    state: AlarmState,
    snapshot: AlarmSnapshot,
  ): Promise<AlarmSnapshot> {
    const requestsJson = JSON.stringify(requests);
    const stateJson = JSON.stringify(state);
    const isStored =
      requestsJson === this.storedRequestsJson &&
      stateJson === snapshot.state &&
      // Native code removes requests at a press, which the state may have rejected.
      requests.length === snapshot.requests.length;
    if (!isStored) {
      this.storedRequestsJson = null;
      await this.alarms.replaceRequests(requests, stateJson);
      this.storedRequestsJson = requestsJson;
    }
    // Only after the write, so that a crash replays an event and never loses it.
    const lastEvent = snapshot.events.at(-1);
    if (lastEvent) await this.alarms.acknowledgeEvents(lastEvent.id);
    return isStored ? snapshot : this.alarms.getSnapshot();
  }
}
