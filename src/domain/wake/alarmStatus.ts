import type {
  AlarmCondition,
  AlarmMode,
  AlarmRequest,
  AlarmSnapshot,
} from "../../models/alarm";
import type { NotificationPermission } from "../../models/notification";
import type { AlarmStatus, Wake } from "../../models/wake";
import { getNotificationPrefix } from "./buildWakeNotifications";

/** Enough for one night: Suhoor, Fajr and the wake. */
const REQUIRED_WAKE_COUNT = 3;

export function getAlarmMode(
  platform: "android" | "ios",
  conditions: AlarmCondition[],
): AlarmMode {
  if (platform === "android") return "android";
  const isAuthorized = conditions.some(
    ({ name, status }) => name === "alarmKit" && status === "granted",
  );
  return isAuthorized ? "alarmKit" : "notifications";
}

export interface ReadBack {
  mode: AlarmMode;
  snapshot: AlarmSnapshot;
  permission: NotificationPermission;
  pendingNotificationIds: string[];
  /** The plan could not be read, or the list could not be stored. */
  hasFailed: boolean;
}

/** Judges `upcomingWakes` only by what was read back from the OS. */
export function buildAlarmStatus(
  upcomingWakes: Wake[],
  readBack: ReadBack,
): AlarmStatus {
  const { mode, snapshot, permission, hasFailed } = readBack;
  const registeredWakes = upcomingWakes.filter((wake) =>
    isWakeRegistered(wake, readBack),
  );
  const isRegistered =
    !hasFailed &&
    upcomingWakes
      .slice(0, REQUIRED_WAKE_COUNT)
      .every((wake) => registeredWakes.includes(wake));
  const conditions: AlarmCondition[] = [
    { name: "notifications", status: permission.status },
    ...snapshot.conditions,
    { name: "registration", status: isRegistered ? "granted" : "denied" },
  ];

  conditions.sort(
    (first, second) =>
      Number(first.status === "granted") - Number(second.status === "granted"),
  );

  function getReadiness(): AlarmStatus["readiness"] {
    if (findFailingCondition(conditions)) return "blocked";
    if (upcomingWakes.length === 0) return "noAlarm";
    const canBeMuted =
      mode === "notifications" && !permission.allowsCriticalAlerts;
    return canBeMuted ? "mayBeQuiet" : "ready";
  }

  return { mode, readiness: getReadiness(), conditions, registeredWakes };
}

export function findFailingCondition(
  conditions: AlarmCondition[],
): AlarmCondition | undefined {
  return conditions.find(({ status }) => status !== "granted");
}

/** The requests that the native module stores, but cannot make the OS ring. */
export function listUnregistered(
  requests: AlarmRequest[],
  snapshot: AlarmSnapshot,
): AlarmRequest[] {
  const ids = snapshot.requests
    .filter(({ isRegistered }) => !isRegistered)
    .map(({ id }) => id);
  return requests.filter(({ id }) => ids.includes(id));
}

function isWakeRegistered(
  wake: Wake,
  { mode, snapshot, permission, pendingNotificationIds }: ReadBack,
): boolean {
  if (mode === "notifications") {
    const firstId = `${getNotificationPrefix(wake.id)}${wake.dueAt}`;
    return (
      permission.status === "granted" &&
      pendingNotificationIds.includes(firstId)
    );
  }
  return snapshot.requests.some(
    ({ id, dueAt, isRegistered }) =>
      id === wake.id && dueAt === wake.dueAt && isRegistered,
  );
}
