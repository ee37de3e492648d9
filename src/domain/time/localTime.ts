import type { LocalDate, LocalTime, Timestamp } from "../../models/time";
import { wrapIndex } from "../numbers";
import { createDate } from "./localDate";
import { DAY_MIN, MINUTE_MS } from "./units";

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Wraps a `minuteOfDay` outside 0–1439 around midnight. */
export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const wrapped = wrapIndex(minuteOfDay, DAY_MIN);
  const hours = String(Math.floor(wrapped / 60)).padStart(2, "0");
  const minutes = String(wrapped % 60).padStart(2, "0");
  return `${hours}:${minutes}`;
}

export function floorToMinute(timestamp: Timestamp): Timestamp {
  return timestamp - (timestamp % MINUTE_MS);
}

export function toLocalTime(timestamp: Timestamp): LocalTime {
  return fromMinuteOfDay(readMinuteOfDay(new Date(timestamp)));
}

/**
 * Resolves a wall-clock time in the current time zone. A time that daylight
 * saving repeats resolves to its first occurrence, and a skipped time to the
 * instant at which the clock jumps.
 */
export function toTimestamp(date: LocalDate, time: LocalTime): Timestamp {
  const minuteOfDay = getMinuteOfDay(time);
  const resolved = createDate(date, minuteOfDay);
  const isSkipped = readMinuteOfDay(resolved) !== minuteOfDay;
  return isSkipped
    ? findPreviousOffsetChange(resolved.getTime())
    : resolved.getTime();
}

function readMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

function findPreviousOffsetChange(timestamp: Timestamp): Timestamp {
  const offset = new Date(timestamp).getTimezoneOffset();
  for (let minutes = 0; minutes < DAY_MIN; minutes++) {
    const candidate = timestamp - minutes * MINUTE_MS;
    if (new Date(candidate - MINUTE_MS).getTimezoneOffset() !== offset) {
      return candidate;
    }
  }
  return timestamp;
}
