import type { PlannedSleep } from "../../models/plan";
import type { LocalDate, Timestamp } from "../../models/time";
import {
  getSleepAfterShift,
  MAX_AWAKE_MS,
  NAP_MS,
} from "../schedule/sleepLimits";
import { calculateTimeInBedMs, suggestBedtimes } from "../sleep/bedtime";
import { MINUTE_MS } from "../time/units";
import { getAdjustments, getArrivalTime } from "./adjustments";
import { chooseDefaultBedtime } from "./defaultBedtime";
import type { PlanContext } from "./planContext";
import {
  resolveWakingDay,
  type WakingDay,
  worksAfterMidnight,
  worksNight,
} from "./wakingDay";

/** Every time of a plan except those of its meals and prayers. */
export interface DayOutline extends WakingDay {
  sleep: PlannedSleep;
}

const MIN_TIME_IN_BED_MS = 30 * MINUTE_MS;
const WORKOUT_TO_BED_MS = 30 * MINUTE_MS;
const MIN_CYCLE_COUNT_AFTER_WORKOUT = 4;

export function buildDayOutline(
  context: PlanContext,
  date: LocalDate,
): DayOutline {
  const day = resolveWakingDay(context, date);
  return { ...day, sleep: planSleep(context, day) };
}

function planSleep(context: PlanContext, day: WakingDay): PlannedSleep {
  const { wakeAt } = day.next;
  const lastWakeAt = day.nap?.endsAt ?? day.wakeAt;
  const earliestBedAt = Math.max(
    lastWakeAt,
    day.work ? getArrivalTime(context.inputs, day.date, day.work) : lastWakeAt,
  );
  const type = endsWithNap(day) ? "nap" : "bed";

  const chosenBedAt = getAdjustments(context.inputs, day.date).bedAt;
  const isChosenByUser =
    chosenBedAt !== null &&
    chosenBedAt >= earliestBedAt &&
    chosenBedAt < wakeAt;
  return {
    type,
    bedAt: isChosenByUser
      ? chosenBedAt
      : planBedtime(context, day, type, earliestBedAt),
    wakeAt,
    earliestBedAt,
    isChosenByUser,
    suggestions: suggestBedtimes(wakeAt).map((suggestion) => ({
      ...suggestion,
      isPossible: suggestion.bedAt >= earliestBedAt,
    })),
  };
}

/** A nap precedes a first night that starts after midnight, if it begins within `MAX_AWAKE_MS`. */
function endsWithNap(day: WakingDay): boolean {
  const awakeMs = day.next.wakeAt - NAP_MS - findLastSleepEnd(day);
  return (
    worksAfterMidnight(day.next) && !worksNight(day) && awakeMs <= MAX_AWAKE_MS
  );
}

function planBedtime(
  context: PlanContext,
  day: WakingDay,
  type: PlannedSleep["type"],
  earliestBedAt: Timestamp,
): Timestamp {
  const { wakeAt } = day.next;
  const minBedAt = delayPastWorkouts(day, earliestBedAt);
  const transitionBedAt =
    type === "nap" ? wakeAt - NAP_MS : findRecoveryBedtime(day);
  const preferredBedAt =
    transitionBedAt ??
    Math.min(
      chooseDefaultBedtime(context, day, minBedAt),
      findLastSleepEnd(day) + MAX_AWAKE_MS,
    );
  const bedAt = Math.max(minBedAt, preferredBedAt);
  return wakeAt - bedAt >= MIN_TIME_IN_BED_MS ? bedAt : wakeAt;
}

/** No sleep precedes the wake for the second half of a double shift. */
function findLastSleepEnd({ previous, wakeAt, nap }: WakingDay): Timestamp {
  if (nap) return nap.endsAt;
  const isDoubleShift =
    previous.work !== null &&
    getSleepAfterShift(previous.work).startsAt > wakeAt;
  return isDoubleShift ? previous.alarmAt : wakeAt;
}

/** A workout that would leave under four cycles overlaps the sleep instead of delaying it. */
function delayPastWorkouts(
  { sessions, next }: WakingDay,
  earliestBedAt: Timestamp,
): Timestamp {
  const latestBedAt =
    next.wakeAt - calculateTimeInBedMs(MIN_CYCLE_COUNT_AFTER_WORKOUT);
  const bedtimes = sessions
    .map((session) => session.endsAt + WORKOUT_TO_BED_MS)
    .filter((bedAt) => bedAt <= latestBedAt);
  return Math.max(earliestBedAt, ...bedtimes);
}

/** Returns the bedtime after a night shift when no work alarm ends the sleep. */
function findRecoveryBedtime({ work, nap, next }: WakingDay): Timestamp | null {
  if (!work?.isNight || next.wakeAt === next.work?.wakeAt) return null;
  const { startsAt } = getSleepAfterShift(work);
  return startsAt === nap?.startsAt ? null : startsAt;
}
