import { REQUEST_TIMEOUT_MS } from "../../domain/buddy/alertDelivery";
import type { AlertKind } from "../../models/buddy";
import { Emitter } from "../Emitter";
import { parseEndpointUrl } from "../endpointUrl";
import type { AppServices } from "../platform/AppServices";
import type { Spec as NativePush } from "../platform/native/NativeBuddyPush";
import {
  type HeldAlert,
  isPushFailure,
  type NotificationTexts,
  PushError,
  type PushMessage,
  type PushService,
} from "../platform/PushService";
import { raceTimeout } from "../raceTimeout";
import { DeviceTokens } from "./DeviceTokens";
import { logUnexpectedError } from "./logUnexpectedError";
import {
  formatAuthorization,
  type PushRequest,
  sendPushRequest,
} from "./pushProtocol";
import { alertsReplySchema, pairReplySchema } from "./replySchemas";

const PAIR_FAILURES = { 410: "pairEnded" } as const;

interface Dependencies extends Pick<
  AppServices,
  "clock" | "secureStore" | "system"
> {
  endpointUrl: string | null;
  nativePush: NativePush;
}

/** The client of docs/push-endpoint.openapi.yaml. */
export class HttpPushService implements PushService {
  private readonly dependencies: Dependencies;
  private readonly tokens: DeviceTokens;
  private readonly messages = new Emitter<PushMessage>();
  private nativeSubscription: { remove(): void } | null = null;
  private uploadQueue: Promise<void> = Promise.resolve();

  readonly onReceive = this.messages.subscribe;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.tokens = new DeviceTokens(dependencies);
  }

  isConfigured(): boolean {
    return parseEndpointUrl(this.dependencies.endpointUrl) !== null;
  }

  register(): Promise<string> {
    return this.tokens.getOrCreateToken();
  }

  async createPair(code: string): Promise<string> {
    const reply = await this.sendRequest({
      method: "POST",
      url: this.buildUrl("/pairs"),
      body: { code },
      failureByStatus: { 409: "codeInUse", 429: "tooManyAttempts" },
      replySchema: pairReplySchema,
    });
    return reply.pairId;
  }

  async joinPair(code: string): Promise<string> {
    const reply = await this.sendRequest({
      method: "POST",
      url: this.buildUrl("/joins"),
      body: { code },
      failureByStatus: {
        404: "wrongCode",
        410: "expiredCode",
        429: "tooManyAttempts",
      },
      replySchema: pairReplySchema,
    });
    return reply.pairId;
  }

  async getPairState(pairId: string): Promise<"pending" | "paired"> {
    const reply = await this.sendRequest({
      method: "GET",
      url: this.buildUrl(`/pairs/${pairId}`),
      failureByStatus: PAIR_FAILURES,
      replySchema: pairReplySchema,
    });
    return reply.state;
  }

  async send(pairId: string, kind: AlertKind, alertId: string): Promise<void> {
    await this.sendRequest({
      method: "PUT",
      url: `${this.buildAlertsUrl(pairId)}/${alertId}`,
      body: { kind },
      failureByStatus: {
        ...PAIR_FAILURES,
        409: "pairPending",
        429: "tooManyAttempts",
      },
    });
  }

  holdAlerts(alerts: HeldAlert[]): Promise<void> {
    // Serialized, so that an older list never replaces a newer one.
    const replaceUploads = (): Promise<void> => this.replaceUploads(alerts);
    this.uploadQueue = this.uploadQueue.then(replaceUploads, replaceUploads);
    return this.uploadQueue;
  }

  async startReceiving(
    pairId: string,
    texts: NotificationTexts,
  ): Promise<void> {
    const { clock, nativePush, system } = this.dependencies;
    this.nativeSubscription?.remove();
    this.nativeSubscription = nativePush.onPushEvent(() =>
      this.emitRecentAlerts(pairId),
    );
    if (system.getPlatform() === "android") {
      await nativePush.startListening({
        ...texts,
        url: this.buildAlertsUrl(pairId),
        authorization: formatAuthorization(await this.register()),
      });
    } else {
      const apnsToken = await raceTimeout(
        clock,
        REQUEST_TIMEOUT_MS,
        nativePush.getApnsToken(),
      );
      await this.sendRequest({
        method: "PUT",
        url: this.buildUrl(`/pairs/${pairId}/apns-token`),
        body: { apnsToken },
        failureByStatus: PAIR_FAILURES,
      });
    }
    await this.emitRecentAlerts(pairId);
  }

  async unpair(): Promise<void> {
    this.nativeSubscription?.remove();
    this.nativeSubscription = null;
    await this.dependencies.nativePush.stopListening();
    await this.holdAlerts([]);
    await this.tokens.revokeToken();
    // Not awaited: unpairing never waits for the network.
    this.sendRevocations();
  }

  async sendRevocations(): Promise<void> {
    try {
      for (const token of await this.tokens.loadRevokedTokens()) {
        await sendPushRequest(this.dependencies.clock, token, {
          method: "DELETE",
          url: this.buildUrl("/device"),
        });
        await this.tokens.deleteRevokedToken(token);
      }
    } catch (error) {
      logUnexpectedError("Revoking the device token", error);
    }
  }

  private async replaceUploads(alerts: HeldAlert[]): Promise<void> {
    const { nativePush } = this.dependencies;
    if (alerts.length === 0) return nativePush.replaceHeldUploads([]);
    const authorization = formatAuthorization(await this.register());
    return nativePush.replaceHeldUploads(
      alerts.map(({ pairId, alertId, deadlineAt }) => ({
        url: `${this.buildAlertsUrl(pairId)}/${alertId}`,
        authorization,
        body: JSON.stringify({ kind: "missed" }),
        earliestBeginAt: deadlineAt,
      })),
    );
  }

  private async emitRecentAlerts(pairId: string): Promise<void> {
    const subscription = this.nativeSubscription;
    let messages: PushMessage[];
    try {
      const reply = await this.sendRequest({
        method: "GET",
        url: this.buildAlertsUrl(pairId),
        failureByStatus: PAIR_FAILURES,
        replySchema: alertsReplySchema,
      });
      messages = reply.alerts;
    } catch (error) {
      if (!isPushFailure(error, "pairEnded"))
        return logUnexpectedError("Listing the alerts", error);
      messages = [{ kind: "pairEnded" }];
    }
    // A late reply must not be attributed to a newer pair.
    if (subscription !== this.nativeSubscription) return;
    for (const message of messages) this.messages.emit(message);
  }

  private async sendRequest<Reply = void>(
    request: PushRequest<Reply>,
  ): Promise<Reply> {
    const deviceToken = await this.register();
    return sendPushRequest(this.dependencies.clock, deviceToken, request);
  }

  private buildAlertsUrl(pairId: string): string {
    return this.buildUrl(`/pairs/${pairId}/alerts`);
  }

  private buildUrl(path: string): string {
    const baseUrl = parseEndpointUrl(this.dependencies.endpointUrl);
    if (!baseUrl)
      throw new PushError(
        "unreachable",
        "PUSH_ENDPOINT_URL is unset or not HTTPS",
      );
    return `${baseUrl}/v1${path}`;
  }
}
