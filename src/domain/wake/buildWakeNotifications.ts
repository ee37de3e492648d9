import type { AlarmMode, AlarmRequest } from "../../models/alarm";
import type { AppNotification } from "../../models/notification";
import type { Timestamp } from "../../models/time";
import type { AlarmState, Wake } from "../../models/wake";
import { HOUR_MS, SECOND_MS } from "../time/units";
import {
  isLoudRing,
  listRepeatDelaysMs,
  WAKE_COUNT_BY_MODE,
} from "./buildAlarmRequests";
import { listActiveWakes } from "./reduceAlarmState";
import { getWakeExpiry } from "./wakeRules";

/** A notification sounds for at most 30 s, so a long ring is a chain of them. */
const CHAIN_STEP_MS = 30 * SECOND_MS;
const LONG_CHAIN_DELAYS_MIN = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 10, 20, 40];
const SHORT_CHAIN_DELAYS_MIN = [0, 0.5, 5];

/** The rings of the next night get long chains: Suhoor, Fajr and the wake at most. */
const MAX_LONG_CHAIN_COUNT = 3;
const NIGHT_DURATION_MS = 12 * HOUR_MS;

const SEQUENCE_ID_PREFIX = "wake:";

type Message = Pick<AppNotification, "title" | "body">;

export interface NoticeTexts {
  channelName: string;
  getMissedMessage(wake: Wake): Message;
  openApp: Message;
}

/** The start of the id of every notification that stands for the request `requestId`. */
export function getNotificationPrefix(requestId: string): string {
  return `${SEQUENCE_ID_PREFIX}${requestId}#`;
}

/** The shown rings and checks whose request no longer exists. */
export function listObsoleteIds(
  shownIds: string[],
  requests: AlarmRequest[],
): string[] {
  const prefixes = requests.map(({ id }) => getNotificationPrefix(id));
  return shownIds.filter(
    (id) =>
      id.startsWith(SEQUENCE_ID_PREFIX) &&
      !prefixes.some((prefix) => id.startsWith(prefix)),
  );
}

/** The part of `requests` that the native module cannot execute in `mode`. */
export function buildSequenceNotifications(
  requests: AlarmRequest[],
  mode: AlarmMode,
  now: Timestamp,
): AppNotification[] {
  if (mode === "android") return [];
  const checks = requests
    .filter(({ type, fireAt }) => type === "check" && fireAt > now)
    .map((check) => ({
      ...toNotification(check, check.fireAt),
      actions: [{ id: "awake", label: check.actionLabel }],
      data: { checkedWakeId: check.wakeId },
    }));
  if (mode === "alarmKit") return checks;
  const rings = requests.filter(isLoudRing);
  const chains = rings.flatMap((ring, index) => {
    const isLong =
      index < MAX_LONG_CHAIN_COUNT &&
      ring.fireAt - rings[0].fireAt < NIGHT_DURATION_MS;
    const delaysMin = isLong ? LONG_CHAIN_DELAYS_MIN : SHORT_CHAIN_DELAYS_MIN;
    return buildChain(ring, delaysMin, now);
  });
  return [...checks, ...chains];
}

/** The chain of a sounding ring starts again from `now`, so opening the app does not use it up. */
function buildChain(
  ring: AlarmRequest,
  delaysMin: number[],
  now: Timestamp,
): AppNotification[] {
  const pastStepCount = Math.floor((now - ring.fireAt) / CHAIN_STEP_MS) + 1;
  const elapsedMs = Math.max(0, pastStepCount) * CHAIN_STEP_MS;
  // A suspended app cannot stop a notification's sound, so no repeat may outlast the ring.
  const delaysMs = listRepeatDelaysMs(ring, delaysMin, elapsedMs).filter(
    (delayMs) => delayMs === 0 || delayMs + CHAIN_STEP_MS <= ring.ringTimeoutMs,
  );
  // The last is scheduled first, so that a partly written chain still lasts until the expiry.
  return [...delaysMs.slice(-1), ...delaysMs.slice(0, -1)].map((delayMs) =>
    toNotification(ring, ring.fireAt + delayMs),
  );
}

function toNotification(
  { id, sound, title, body }: AlarmRequest,
  fireAt: Timestamp,
): AppNotification {
  return {
    id: `${getNotificationPrefix(id)}${fireAt}`,
    fireAt,
    channel: { id: `wake_${sound}`, name: title, sound, urgency: "critical" },
    title,
    body,
    actions: [],
    data: {},
  };
}

/** "Missed alarm", and the reminder to open the app before the list runs out. */
export function buildNotices(
  state: AlarmState,
  mode: AlarmMode,
  texts: NoticeTexts,
): AppNotification[] {
  function createNotice(
    id: string,
    fireAt: Timestamp,
    message: Message,
  ): AppNotification {
    return {
      id,
      fireAt,
      channel: {
        id: "alarm_notices",
        name: texts.channelName,
        sound: "default",
        urgency: "timeSensitive",
      },
      ...message,
      actions: [],
      data: {},
    };
  }

  const { upcomingWakes, timedOutWake } = state;
  const notices = [
    ...(timedOutWake?.rangAt ? [timedOutWake.wake] : []),
    ...listActiveWakes(state)
      .filter(({ isEarly }) => !isEarly)
      .map(({ wake }) => wake),
    // iOS may run no JavaScript between the first ring and the timeout.
    ...(mode === "android" ? [] : upcomingWakes.slice(0, 1)),
  ].map((wake) =>
    createNotice(
      `missed:${wake.id}`,
      getWakeExpiry(wake),
      texts.getMissedMessage(wake),
    ),
  );

  // Two alarms are left when the reminder appears.
  const thirdLastWake = upcomingWakes[WAKE_COUNT_BY_MODE[mode] - 3];
  if (!thirdLastWake) return notices;
  const reminderAt = getWakeExpiry(thirdLastWake);
  return [...notices, createNotice("openApp", reminderAt, texts.openApp)];
}
