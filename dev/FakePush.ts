import { logUnexpectedError } from "../src/core/buddy/logUnexpectedError";
import { Emitter, type Unsubscribe } from "../src/core/Emitter";
import {
  type HeldAlert,
  PushError,
  type PushMessage,
  type PushService,
} from "../src/core/platform/PushService";
import type { AlertKind } from "../src/models/buddy";
import type { FakeEnvironment } from "./FakeEnvironment";
import { FakeFriendPhone } from "./FakeFriendPhone";
import type { StoredState } from "./FakeStorage";
import { type Client, PairRegistry } from "./pushEndpoint/PairRegistry";

const ADDRESS = "app";

/** An endpoint in memory, with the app on one phone and `friend` on the other. */
export class FakePush implements PushService {
  readonly state: StoredState<{
    isConfigured: boolean;
    isReachable: boolean;
    failsReceiving: boolean;
    deviceToken: string | null;
    revokedTokens: string[];
    heldAlerts: HeldAlert[];
  }>;
  readonly friend: FakeFriendPhone;
  private readonly environment: FakeEnvironment;
  private readonly registry: PairRegistry;
  private readonly messages = new Emitter<PushMessage>();
  private cancelTimers: Unsubscribe[] = [];

  readonly onReceive = this.messages.subscribe;

  constructor(environment: FakeEnvironment) {
    const { clock, storage, system } = environment;
    this.environment = environment;
    this.state = storage.openState("push", {
      isConfigured: true,
      isReachable: true,
      failsReceiving: false,
      deviceToken: null,
      revokedTokens: [],
      heldAlerts: [],
    });
    this.registry = new PairRegistry(
      storage,
      () => clock.getTime(),
      () => system.getSecureRandomHex(16),
    );
    this.friend = new FakeFriendPhone(environment, this.registry);
    this.registry.onChange(async ({ pair, alert }) => {
      const isBuddy = pair.tokenByRole.buddy === this.state.get().deviceToken;
      if (isBuddy && (await this.isReachable()))
        this.messages.emit(alert ?? { kind: "pairEnded" });
    });
    this.holdAlerts(this.state.get().heldAlerts);
  }

  isConfigured(): boolean {
    return this.state.get().isConfigured;
  }

  async register(): Promise<string> {
    const deviceToken =
      this.state.get().deviceToken ??
      this.environment.system.getSecureRandomHex(32);
    this.state.update({ deviceToken });
    return deviceToken;
  }

  async createPair(code: string): Promise<string> {
    return this.registry.createPair(await this.connectClient(), code).pairId;
  }

  async joinPair(code: string): Promise<string> {
    return this.registry.joinPair(await this.connectClient(), code).pairId;
  }

  async getPairState(pairId: string): Promise<"pending" | "paired"> {
    return this.registry.getPair(await this.connectClient(), pairId).state;
  }

  async send(pairId: string, kind: AlertKind, alertId: string): Promise<void> {
    this.registry.addAlert(await this.connectClient(), pairId, alertId, kind);
  }

  /** Sends each alert exactly at its deadline, which is iOS's best case. */
  async holdAlerts(heldAlerts: HeldAlert[]): Promise<void> {
    const { clock } = this.environment;
    this.state.update({ heldAlerts });
    for (const cancelTimer of this.cancelTimers) cancelTimer();
    this.cancelTimers = heldAlerts.map(({ pairId, alertId, deadlineAt }) =>
      clock.startTimer(deadlineAt - clock.getTime(), () =>
        this.send(pairId, "missed", alertId).catch((error) =>
          logUnexpectedError("Sending the held alert", error),
        ),
      ),
    );
  }

  async startReceiving(pairId: string): Promise<void> {
    if (this.state.get().failsReceiving)
      throw new PushError("unreachable", "failsReceiving is true");
    for (const alert of this.registry.listAlerts(
      await this.connectClient(),
      pairId,
    ))
      this.messages.emit(alert);
  }

  async unpair(): Promise<void> {
    const { deviceToken, revokedTokens } = this.state.get();
    await this.holdAlerts([]);
    if (!deviceToken) return;
    this.state.update({
      deviceToken: null,
      revokedTokens: [...revokedTokens, deviceToken],
    });
    await this.sendRevocations();
  }

  async sendRevocations(): Promise<void> {
    if (!(await this.isReachable())) return;
    for (const deviceToken of this.state.get().revokedTokens)
      this.registry.deleteDevice({ deviceToken, address: ADDRESS });
    this.state.update({ revokedTokens: [] });
  }

  private async isReachable(): Promise<boolean> {
    return this.state.get().isReachable && this.environment.network.isOnline();
  }

  private async connectClient(): Promise<Client> {
    if (!(await this.isReachable())) throw new PushError("unreachable");
    return { deviceToken: await this.register(), address: ADDRESS };
  }
}
