import type { BedtimeSuggestion, BedtimeVerdict } from "../../models/plan";
import type { Timestamp } from "../../models/time";
import { ADULT_AGE_YEARS } from "../nutrition/targets";
import { MINUTE_MS } from "../time/units";

const SLEEP_CYCLE_MIN = 90;
const SLEEP_LATENCY_MIN = 15;

const SUGGESTED_CYCLE_COUNTS = [6, 5, 4];

/** Returns the time in bed that falling asleep and `cycleCount` cycles take. */
export function calculateTimeInBedMs(cycleCount: number): number {
  return (SLEEP_LATENCY_MIN + cycleCount * SLEEP_CYCLE_MIN) * MINUTE_MS;
}

/** Returns the minutes asleep, which exclude the time to fall asleep. */
export function calculateSleepMin(bedAt: Timestamp, wakeAt: Timestamp): number {
  return Math.max(0, (wakeAt - bedAt) / MINUTE_MS - SLEEP_LATENCY_MIN);
}

/** Returns the bedtimes for six, five and four cycles, earliest first. */
export function suggestBedtimes(wakeAt: Timestamp): BedtimeSuggestion[] {
  return SUGGESTED_CYCLE_COUNTS.map((cycleCount) => ({
    bedAt: wakeAt - calculateTimeInBedMs(cycleCount),
    cycleCount,
  }));
}

/** Both bounds are inclusive. */
function getHealthySleepHours(ageYears: number): {
  min: number;
  max: number;
} {
  return ageYears < ADULT_AGE_YEARS ? { min: 8, max: 10 } : { min: 7, max: 9 };
}

export function classifyBedtime(
  bedAt: Timestamp,
  wakeAt: Timestamp,
  ageYears: number,
): BedtimeVerdict {
  const sleepHours = calculateSleepMin(bedAt, wakeAt) / 60;
  const { min, max } = getHealthySleepHours(ageYears);
  if (sleepHours < min) return "tooShort";
  return sleepHours > max ? "long" : "healthy";
}
