import type { AlertKind } from "../../models/buddy";
import type { Timestamp } from "../../models/time";
import type { Unsubscribe } from "../Emitter";
import type { NativeListenerConfig } from "./native/NativeBuddyPush";

/** `unreachable` includes timeouts, server errors and invalid replies. */
export type PushFailure =
  | "unreachable"
  | "codeInUse"
  | "wrongCode"
  | "expiredCode"
  | "tooManyAttempts"
  | "pairPending"
  | "pairEnded";

export class PushError extends Error {
  readonly reason: PushFailure;

  constructor(reason: PushFailure, detail?: unknown) {
    super(`Push request failed: ${reason}${detail ? ` (${detail})` : ""}`);
    this.reason = reason;
  }
}

export function isPushFailure(error: unknown, reason: PushFailure): boolean {
  return error instanceof PushError && error.reason === reason;
}

export interface ReceivedAlert {
  /** Counts from 1 within a pair. */
  sequence: number;
  kind: AlertKind;
  sentAt: Timestamp;
}

export type PushMessage = ReceivedAlert | { kind: "pairEnded" };

export interface HeldAlert {
  pairId: string;
  alertId: string;
  deadlineAt: Timestamp;
}

export type NotificationTexts = Omit<
  NativeListenerConfig,
  "url" | "authorization"
>;

/** The wake-up buddy's transport. A failed request rejects with a `PushError`. */
export interface PushService {
  /** False in a build that has no push endpoint. */
  isConfigured(): boolean;
  /** Returns the secret device token, which it creates at the first call. */
  register(): Promise<string>;
  /** Replaces this device's pair with a pending one, and returns its `pairId`. */
  createPair(code: string): Promise<string>;
  /** Makes this device the buddy, and returns the `pairId`. */
  joinPair(code: string): Promise<string>;
  getPairState(pairId: string): Promise<"pending" | "paired">;
  /** Resolves only if the endpoint accepted. It delivers each `alertId` once. */
  send(pairId: string, kind: AlertKind, alertId: string): Promise<void>;
  /** Replaces the misses that an iPhone sends by itself at their `deadlineAt`. */
  holdAlerts(alerts: HeldAlert[]): Promise<void>;
  /** Makes the OS show the pair's alerts, and passes the recent ones to `onReceive`. */
  startReceiving(pairId: string, texts: NotificationTexts): Promise<void>;
  /** `handler` may get the same alert more than once. */
  onReceive(handler: (message: PushMessage) => void): Unsubscribe;
  /** Stops sending and receiving at once, offline too, and revokes the device token. */
  unpair(): Promise<void>;
  /** Sends the revocations that have not reached the endpoint. Never rejects. */
  sendRevocations(): Promise<void>;
}
