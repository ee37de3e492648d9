import type { AlarmRequest } from "../../../src/models/alarm";
import type { AppNotification } from "../../../src/models/notification";
import type { Timestamp } from "../../../src/models/time";
import type { WakePhase } from "../../../src/models/wake";
import type { SimulatedPhone } from "./SimulatedPhone";

const MIN_LOUD_VOLUME_PERCENT = 50;

export interface Sound {
  /** Null if the app plays it while no wake is in a matching phase. */
  wakeId: string | null;
  level: "loud" | "soft" | "chime";
  source: "native" | "notification" | "app";
}

const PHASES_BY_LEVEL: Record<Sound["level"], WakePhase[]> = {
  loud: ["math", "barcode"],
  soft: ["countdown"],
  chime: ["check"],
};

/** What a person beside the phone hears at `now`. */
export function listSounds(phone: SimulatedPhone, now: Timestamp): Sound[] {
  if (phone.runState === "off") return [];
  const { alarms, notifications } = phone.os;
  const sounds = listAppSounds(phone);
  if (alarms.state.get().statusByCondition.doNotDisturb !== "denied") {
    for (const request of alarms.listSoundingRequests())
      sounds.push({
        wakeId: request.wakeId,
        level: getLevel(request),
        source: "native",
      });
  }
  for (const { notification } of notifications.listSounds(now)) {
    const level = notification.channel.sound === "chime" ? "chime" : "loud";
    sounds.push({
      wakeId: parseWakeId(notification),
      level,
      source: "notification",
    });
  }
  return sounds;
}

/** The next start or end of a sound that no timer marks. */
export function findNextSoundChange(
  { os }: SimulatedPhone,
  now: Timestamp,
): Timestamp {
  let changeAt = Math.min(
    ...os.notifications.listSounds(now).map(({ endsAt }) => endsAt),
  );
  for (const { soundsAt } of os.alarms.record.get().entries)
    if (soundsAt !== null && soundsAt > now)
      changeAt = Math.min(changeAt, soundsAt);
  return changeAt;
}

/** When the OS will next ring loudly for `wakeId` if no app code runs, or Infinity. */
export function findNextRingTime(
  { os }: SimulatedPhone,
  wakeId: string,
): Timestamp {
  const nativeTimes = os.alarms.record
    .get()
    .entries.filter(
      ({ request }) =>
        request.wakeId === wakeId &&
        request.type === "ring" &&
        getLevel(request) === "loud",
    )
    .map(({ soundsAt }) => soundsAt ?? Infinity);
  const notificationTimes = os.notifications.state
    .get()
    .pending.filter(
      (notification) =>
        notification.channel.sound !== "chime" &&
        parseWakeId(notification) === wakeId,
    )
    .map(({ fireAt }) => fireAt);
  return Math.min(...nativeTimes, ...notificationTimes);
}

/** A playback has no wake id, so it counts for each wake in a phase with that sound. */
function listAppSounds({ process }: SimulatedPhone): Sound[] {
  if (!process?.playbacks.size) return [];
  return [...process.playbacks].flatMap((playback) => {
    const level = getLevel(playback);
    const wakeIds = (process.state?.wakeStates ?? [])
      .filter(({ phase }) => PHASES_BY_LEVEL[level].includes(phase))
      .map(({ wake }) => wake.id);
    return (wakeIds.length > 0 ? wakeIds : [null]).map((wakeId): Sound => ({
      wakeId,
      level,
      source: "app",
    }));
  });
}

function getLevel({
  sound,
  volumePercent,
}: Pick<AlarmRequest, "sound" | "volumePercent">): Sound["level"] {
  if (sound === "chime") return "chime";
  return volumePercent >= MIN_LOUD_VOLUME_PERCENT ? "loud" : "soft";
}

function parseWakeId({ id }: AppNotification): string | null {
  return /^wake:([^/#]+)/.exec(id)?.[1] ?? null;
}
