import { SECOND_MS } from "../../src/domain/time/units";
import { seedPremium } from "../sampleData/seedPremium";
import { openRoute, pressTestIds, type Scene } from "./scene";

const openPaywall = (): Promise<void> => openRoute("Paywall");

const purchaseScenes = (["failure", "pending", "hang"] as const).map(
  (outcome): Scene => ({
    name: `premium-purchase-${outcome}`,
    async play({ billing, clock }) {
      await openPaywall();
      await pressTestIds("plan-monthly");
      billing.setOutcome(outcome);
      await pressTestIds("subscribe-button");
      await clock.advanceBy(10 * SECOND_MS);
    },
  }),
);

export default [
  { name: "premium-paywall", play: openPaywall },
  {
    name: "premium-paywall-ios",
    seed: (_database, { system }) => system.state.update({ platform: "ios" }),
    play: () => openRoute("Paywall", { feature: "buddy" }),
  },
  {
    name: "premium-loading",
    seed: (_database, { billing }) => billing.setOutcome("hang"),
    play: openPaywall,
  },
  {
    name: "premium-offline",
    seed: (_database, { network }) => network.setOnline(false),
    play: openPaywall,
  },
  { name: "premium-subscribed", seed: seedPremium, play: openPaywall },
  ...purchaseScenes,
] satisfies Scene[];
