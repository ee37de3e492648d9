import type { Database } from "../../src/core/database/Database";
import { saveAlert } from "../../src/core/database/repositories/buddyAlertRepository";
import { CODE_LIFETIME_MS } from "../../src/domain/buddy/pairingCode";
import { HOUR_MS } from "../../src/domain/time/units";
import type { FakeServices } from "../createFakeServices";
import {
  seedPairedSubscriber,
  seedPairing,
  seedPremium,
} from "../sampleData/seedPremium";
import { enterValue, openRoute, pressTestIds, type Scene } from "./scene";

async function openBuddy(...testIds: string[]): Promise<void> {
  await openRoute("Buddy");
  await pressTestIds(...testIds);
}

async function seedOwner(
  database: Database,
  services: FakeServices,
): Promise<void> {
  await seedPairedSubscriber(database, services);
  for (const [ageHours, kind, status] of [
    [5, "missed", "sent"],
    [29, "missed", "failed"],
    [88, "test", "sent"],
  ] as const) {
    const occurredAt = services.clock.getTime() - ageHours * HOUR_MS;
    saveAlert(database, {
      alertId: String(ageHours),
      wakeId: null,
      kind,
      status,
      occurredAt,
    });
  }
}

export default [
  { name: "buddy-invite", play: () => openBuddy() },
  {
    name: "buddy-wrong-code",
    user: "noProfile",
    async play() {
      await openBuddy();
      await enterValue("code-input", "482913");
      await pressTestIds("join-pair");
    },
  },
  {
    name: "buddy-pending",
    seed: seedPremium,
    play: () => openBuddy("create-code"),
  },
  {
    name: "buddy-expired",
    seed: seedPremium,
    async play({ clock }) {
      await openBuddy("create-code");
      await clock.advanceBy(CODE_LIFETIME_MS);
    },
  },
  { name: "buddy-owner", seed: seedOwner, play: () => openBuddy() },
  {
    name: "buddy-owner-ios-offline",
    async seed(database, services) {
      await seedOwner(database, services);
      services.system.state.update({ platform: "ios" });
      services.network.setOnline(false);
    },
    play: () => openBuddy("send-test-alert"),
  },
  {
    name: "buddy-paused",
    seed: (_database, services) => seedPairing(services, "owner"),
    play: () => openBuddy(),
  },
  {
    name: "buddy-unpair",
    seed: seedOwner,
    play: () => openBuddy("unpair-button"),
  },
  {
    name: "buddy-received",
    user: "noProfile",
    async seed(_database, services) {
      await seedPairing(services, "buddy");
      services.push.friend.sendAlert("test");
      services.push.friend.sendAlert("missed");
    },
    play: () => openBuddy(),
  },
  {
    name: "buddy-blocked",
    user: "noProfile",
    async seed(_database, services) {
      await seedPairing(services, "buddy");
      services.notifications.state.update({ status: "denied" });
      services.push.state.update({ failsReceiving: true });
    },
    play: () => openBuddy(),
  },
  {
    name: "buddy-ended",
    async seed(database, services) {
      await seedOwner(database, services);
      services.push.friend.unpair();
    },
    play: () => openBuddy(),
  },
  {
    name: "buddy-unavailable",
    seed: (_database, { push }) => push.state.update({ isConfigured: false }),
    play: () => openBuddy(),
  },
] satisfies Scene[];
