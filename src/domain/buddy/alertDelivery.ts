import type { BuddyAlert } from "../../models/buddy";
import type { Timestamp } from "../../models/time";
import { MINUTE_MS, SECOND_MS } from "../time/units";

/** The endpoint lists only the newest alerts of a pair. */
export const MAX_LISTED_ALERT_COUNT = 20;

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** No attempt to send a miss starts later than this after the first. */
export const DELIVERY_WINDOW_MS = MINUTE_MS;

/** Measured from the first attempt. The last retry times out within the window. */
export const RETRY_OFFSETS_MS = [10, 25, 45].map(
  (seconds) => seconds * SECOND_MS,
);

/** An alert still `sending` after the window was interrupted by the end of the process. */
export function getAlertStatus<Status extends BuddyAlert["status"]>(
  { status, occurredAt }: { status: Status; occurredAt: Timestamp },
  now: Timestamp,
): Status | "failed" {
  const isInterrupted =
    status === "sending" && now > occurredAt + DELIVERY_WINDOW_MS;
  return isInterrupted ? "failed" : status;
}
