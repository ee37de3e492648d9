import { Emitter } from "../../src/core/Emitter";
import {
  PushError,
  type PushFailure,
  type ReceivedAlert,
} from "../../src/core/platform/PushService";
import { MAX_LISTED_ALERT_COUNT } from "../../src/domain/buddy/alertDelivery";
import { CODE_LIFETIME_MS } from "../../src/domain/buddy/pairingCode";
import type { AlertKind, BuddyRole } from "../../src/models/buddy";
import type { Timestamp } from "../../src/models/time";
import type { FakeStorage, StoredState } from "../FakeStorage";

const MAX_FAILED_ATTEMPT_COUNT = 5;

export interface Pair {
  pairId: string;
  code: string;
  expiresAt: Timestamp;
  tokenByRole: Partial<Record<BuddyRole, string>>;
  apnsToken?: string;
  alerts: (ReceivedAlert & { alertId: string })[];
}

/** Attempts are counted per `address`, because anyone can generate a new `deviceToken`. */
export interface Client {
  deviceToken: string;
  address: string;
}

export interface PairReply {
  pairId: string;
  state: "pending" | "paired";
}

/** The push endpoint's rules, shared by the loopback server and `FakePush`. */
export class PairRegistry {
  private readonly state: StoredState<{
    pairs: Pair[];
    failedAttempts: { address: string; failedAt: Timestamp }[];
  }>;
  private readonly getTime: () => Timestamp;
  private readonly generateId: () => string;
  private readonly changes = new Emitter<{
    pair: Pair;
    alert: ReceivedAlert | null;
  }>();

  /** Reports each new alert of a pair, and its end as a null `alert`. */
  readonly onChange = this.changes.subscribe;

  constructor(
    storage: FakeStorage,
    getTime: () => Timestamp,
    generateId: () => string,
  ) {
    this.state = storage.openState("pushEndpoint", {
      pairs: [],
      failedAttempts: [],
    });
    this.getTime = getTime;
    this.generateId = generateId;
  }

  createPair(client: Client, code: string): PairReply {
    this.checkAttemptLimit(client);
    const expiresAt = this.findPendingPair(code)?.expiresAt ?? 0;
    if (expiresAt > this.getTime()) this.rejectAttempt(client, "codeInUse");
    this.deleteDevice(client);
    return this.savePair({
      pairId: this.generateId(),
      code,
      expiresAt: this.getTime() + CODE_LIFETIME_MS,
      tokenByRole: { owner: client.deviceToken },
      alerts: [],
    });
  }

  joinPair(client: Client, code: string): PairReply {
    const currentPair = this.findPair(client);
    const isRepeatedRequest =
      currentPair?.code === code &&
      currentPair.tokenByRole.buddy === client.deviceToken;
    if (isRepeatedRequest) return buildPairReply(currentPair);
    this.checkAttemptLimit(client);
    const pair = this.findPendingPair(code);
    if (!pair || pair === currentPair) this.rejectAttempt(client, "wrongCode");
    if (pair.expiresAt <= this.getTime())
      this.rejectAttempt(client, "expiredCode");
    this.deleteDevice(client);
    return this.savePair({
      ...pair,
      tokenByRole: { ...pair.tokenByRole, buddy: client.deviceToken },
    });
  }

  getPair(client: Client, pairId: string): PairReply {
    return buildPairReply(this.requirePair(client, pairId));
  }

  saveApnsToken(client: Client, pairId: string, apnsToken: string): void {
    this.savePair({ ...this.requirePair(client, pairId, "buddy"), apnsToken });
  }

  addAlert(
    client: Client,
    pairId: string,
    alertId: string,
    kind: AlertKind,
  ): void {
    const pair = this.requirePair(client, pairId, "owner");
    if (!pair.tokenByRole.buddy) throw new PushError("pairPending");
    if (pair.alerts.some((alert) => alert.alertId === alertId)) return;
    const alert = {
      sequence: pair.alerts.length + 1,
      kind,
      sentAt: this.getTime(),
    };
    this.savePair({ ...pair, alerts: [...pair.alerts, { ...alert, alertId }] });
    this.changes.emit({ pair, alert });
  }

  listAlerts(
    client: Client,
    pairId: string,
    afterSequence = 0,
  ): ReceivedAlert[] {
    return this.requirePair(client, pairId, "buddy")
      .alerts.slice(afterSequence)
      .slice(-MAX_LISTED_ALERT_COUNT)
      .map(({ sequence, kind, sentAt }) => ({ sequence, kind, sentAt }));
  }

  deleteDevice(client: Client): void {
    const pair = this.findPair(client);
    if (!pair) return;
    this.state.update({ pairs: this.listOtherPairs(pair) });
    this.changes.emit({ pair, alert: null });
  }

  findPair({ deviceToken }: Client): Pair | undefined {
    return this.state
      .get()
      .pairs.find((pair) =>
        Object.values(pair.tokenByRole).includes(deviceToken),
      );
  }

  private findPendingPair(code: string): Pair | undefined {
    return this.state
      .get()
      .pairs.find((pair) => pair.code === code && !pair.tokenByRole.buddy);
  }

  private requirePair(client: Client, pairId: string, role?: BuddyRole): Pair {
    const pair = this.findPair(client);
    if (
      pair?.pairId !== pairId ||
      (role && pair.tokenByRole[role] !== client.deviceToken)
    )
      throw new PushError("pairEnded");
    return pair;
  }

  private listOtherPairs({ pairId }: Pair): Pair[] {
    return this.state.get().pairs.filter((pair) => pair.pairId !== pairId);
  }

  /** Newest first, so that a reused code finds its valid pair before an expired one. */
  private savePair(pair: Pair): PairReply {
    this.state.update({ pairs: [pair, ...this.listOtherPairs(pair)] });
    return buildPairReply(pair);
  }

  private checkAttemptLimit(client: Client): void {
    const recentAttempts = this.state
      .get()
      .failedAttempts.filter(
        ({ address, failedAt }) =>
          address === client.address &&
          failedAt > this.getTime() - CODE_LIFETIME_MS,
      );
    if (recentAttempts.length >= MAX_FAILED_ATTEMPT_COUNT)
      throw new PushError("tooManyAttempts");
  }

  private rejectAttempt({ address }: Client, reason: PushFailure): never {
    const attempt = { address, failedAt: this.getTime() };
    this.state.update({
      failedAttempts: [...this.state.get().failedAttempts, attempt],
    });
    throw new PushError(reason);
  }
}

function buildPairReply({ pairId, tokenByRole }: Pair): PairReply {
  return { pairId, state: tokenByRole.buddy ? "paired" : "pending" };
}
