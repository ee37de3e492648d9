import type { Timestamp } from "./time";

/** The `owner` is the sleeper, and the `buddy` is the friend who is alerted. */
export type BuddyRole = "owner" | "buddy";

export interface PendingPairing {
  state: "pending";
  role: "owner";
  pairId: string;
  code: string;
  expiresAt: Timestamp;
  /** True once the endpoint has confirmed that the code expired unused. */
  hasExpiredUnused: boolean;
}

/** `ended` means that the other side unpaired. */
export type Pairing =
  | { state: "none" | "ended"; role?: undefined; pairId?: undefined }
  | PendingPairing
  | { state: "paired"; role: BuddyRole; pairId: string };

export const ALERT_KINDS = ["missed", "test"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export interface BuddyAlert {
  /** For an outgoing alert, the random idempotency key that the endpoint sees. */
  alertId: string;
  /** Never sent, because it contains a date. Null for test and received alerts. */
  wakeId: string | null;
  kind: AlertKind;
  /** `reserved` only assigns an `alertId` to a wake that may yet be missed. */
  status: "reserved" | "sending" | "sent" | "failed" | "received";
  occurredAt: Timestamp;
}

/** The instant at which an unconfirmed wake becomes a miss. */
export interface WakeDeadline {
  wakeId: string;
  deadlineAt: Timestamp;
}
