export const DEFAULT_TIME_ZONE = "Asia/Riyadh";

/** Sets the time zone of `Date` until the end of the current test. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}

/** Parses `2027-01-11T07:30` in the current time zone, or with its own offset. */
export function parseTime(dateTime: string) {
  return new Date(dateTime).getTime();
}
