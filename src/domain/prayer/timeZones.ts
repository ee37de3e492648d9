import type { Timestamp } from "../../models/time";

/** True if clocks in both IANA time zones show the same time at `time`. */
export function hasSameUtcOffset(
  firstTimeZone: string,
  secondTimeZone: string,
  time: Timestamp,
): boolean {
  if (firstTimeZone === secondTimeZone) return true;
  const formatTime = (timeZone: string): string =>
    new Date(time).toLocaleString("en-US", { timeZone });
  try {
    return formatTime(firstTimeZone) === formatTime(secondTimeZone);
  } catch {
    // An OS with old time zone data rejects newer identifiers, such as Europe/Kyiv.
    return false;
  }
}
