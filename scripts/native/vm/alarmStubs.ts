import type {
  NativeAlarmEvent,
  NativeAlarmRequest,
  NativeAlarmSnapshot,
} from "../../../src/core/platform/native/NativeWakeAlarm";
import type { Stub } from "./stub";

const CONDITION_NAMES = [
  "exactAlarms",
  "fullScreen",
  "channel",
  "doNotDisturb",
  "battery",
];

/** The native module "NativeWakeAlarm", with every condition granted. */
export function createWakeAlarmStub(): Stub & {
  /** Records the ring of the earliest request, and returns its time. */
  fireNextRequest(): number;
} {
  let requests: NativeAlarmRequest[] = [];
  let events: NativeAlarmEvent[] = [];
  let state = "";
  return {
    async replaceRequests(newRequests: NativeAlarmRequest[], newState: string) {
      requests = newRequests;
      state = newState;
    },
    async acknowledgeEvents() {
      events = [];
    },
    getSnapshot: async (): Promise<NativeAlarmSnapshot> => ({
      requests: requests.map(({ id, fireAt }) => ({
        id,
        dueAt: fireAt,
        isRegistered: true,
      })),
      state,
      events,
      conditions: CONDITION_NAMES.map((name) => ({ name, status: "granted" })),
    }),
    fireNextRequest() {
      const [{ id: requestId, wakeId, fireAt }] = [...requests].sort(
        (first, second) => first.fireAt - second.fireAt,
      );
      events = [
        { id: 1, type: "fired", requestId, wakeId, occurredAt: fireAt },
      ];
      return fireAt;
    },
  };
}

/** The native module "NotifeeApiModule". It lists triggers and never delivers them. */
export function createNotifeeStub(): Stub {
  const triggerIds = new Set<string>();
  return {
    getDisplayedNotifications: async () => [],
    getNotificationSettings: async () => ({
      authorizationStatus: 1,
      android: { alarm: 1 },
    }),
    getTriggerNotificationIds: async () => [...triggerIds],
    async createTriggerNotification({ id }: { id: string }) {
      triggerIds.add(id);
    },
    async cancelAllNotificationsWithIds(ids: string[]) {
      for (const id of ids) triggerIds.delete(id);
    },
  };
}
