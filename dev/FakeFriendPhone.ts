import { generateAlertId } from "../src/core/buddy/alertSending";
import buddyTexts from "../src/core/i18n/locales/en/buddy.json";
import { generatePairingCode } from "../src/domain/buddy/pairingCode";
import type { AlertKind, BuddyRole } from "../src/models/buddy";
import type { Timestamp } from "../src/models/time";
import type { FakeEnvironment } from "./FakeEnvironment";
import type { StoredState } from "./FakeStorage";
import type { PairRegistry } from "./pushEndpoint/PairRegistry";

const CLIENT = { deviceToken: "friend", address: "friend" };

/** The other phone of a `FakePush` pair. It is always online, and throws a `PushError` when refused. */
export class FakeFriendPhone {
  readonly state: StoredState<{
    pair: { pairId: string; role: BuddyRole; code: string } | null;
    notifications: { title: string; receivedAt: Timestamp }[];
  }>;
  private readonly environment: FakeEnvironment;
  private readonly registry: PairRegistry;

  constructor(environment: FakeEnvironment, registry: PairRegistry) {
    this.environment = environment;
    this.registry = registry;
    this.state = environment.storage.openState("friendPhone", {
      pair: null,
      notifications: [],
    });
    registry.onChange(({ pair: { pairId }, alert }) => {
      const { pair, notifications } = this.state.get();
      if (pair?.pairId !== pairId) return;
      if (!alert) {
        this.state.update({ pair: null });
      } else if (pair.role === "buddy") {
        const title = buddyTexts.notification[`${alert.kind}Title`];
        this.state.update({
          notifications: [
            ...notifications,
            { title, receivedAt: alert.sentAt },
          ],
        });
      }
    });
  }

  createCode(): string {
    const code = generatePairingCode((byteCount) =>
      this.environment.system.getSecureRandomHex(byteCount),
    );
    const { pairId } = this.registry.createPair(CLIENT, code);
    this.state.update({ pair: { pairId, role: "owner", code } });
    return code;
  }

  enterCode(code: string): void {
    const { pairId } = this.registry.joinPair(CLIENT, code);
    this.state.update({ pair: { pairId, role: "buddy", code } });
  }

  isPaired(): boolean {
    return this.registry.findPair(CLIENT)?.tokenByRole.buddy !== undefined;
  }

  sendAlert(kind: AlertKind): void {
    const pairId = this.state.get().pair?.pairId ?? "";
    this.registry.addAlert(
      CLIENT,
      pairId,
      generateAlertId(this.environment.system),
      kind,
    );
  }

  unpair(): void {
    this.registry.deleteDevice(CLIENT);
  }
}
