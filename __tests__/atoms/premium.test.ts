import { act } from "@testing-library/react-native";

import { seedPremium } from "../../dev/sampleData/seedPremium";
import {
  isPremiumAtom,
  refreshSubscriptionAtom,
  saveEntitlementAtom,
  subscriptionAtom,
} from "../../src/atoms/premium";
import { launchApp } from "../../test/launchApp";
import { silenceWarnings } from "../../test/silenceConsole";
import { parseTime } from "../../test/time";

// With no profile, no alarm rings while the clock advances by a year.
const SUBSCRIBER = {
  time: "2027-01-11T12:00",
  user: "noProfile",
  seed: seedPremium,
} as const;

test("a subscription bought on another phone is found at launch", async () => {
  const { store } = await launchApp({
    seed: (_database, { billing }) => billing.createOrder("monthly"),
  });
  expect(store.get(isPremiumAtom)).toBe(true);
});

test("each resume checks the store and updates lastCheckedAt", async () => {
  const { services, store, advanceTo } = await launchApp(SUBSCRIBER);
  await advanceTo("2027-01-11T15:00");
  await act(async () => services.system.resumeApp());
  expect(store.get(subscriptionAtom)?.lastCheckedAt).toBe(
    parseTime("2027-01-11T15:00"),
  );
});

test("offline, premium lasts until 3 days after expiresAt and returns with the connection", async () => {
  const app = await launchApp(SUBSCRIBER);
  await act(async () => app.services.network.setOnline(false));
  const { services, store, advanceTo } = await app.relaunch("2028-01-14T11:59");
  expect(store.get(isPremiumAtom)).toBe(true);
  await advanceTo("2028-01-14T12:00");
  expect(store.get(isPremiumAtom)).toBe(false);
  await act(async () => services.network.setOnline(true));
  expect(store.get(isPremiumAtom)).toBe(true);
});

test("a subscription that the store has ended gets no grace", async () => {
  const { services, store } = await launchApp(SUBSCRIBER);
  await act(async () => services.billing.endSubscription());
  expect(store.get(isPremiumAtom)).toBe(false);
});

test.each(["failure", "hang"] as const)(
  "the store outcome %s keeps the cached subscription",
  async (outcome) => {
    silenceWarnings();
    const app = await launchApp(SUBSCRIBER);
    const cachedSubscription = app.store.get(subscriptionAtom);
    app.services.billing.setOutcome(outcome);
    const { store, advanceTo } = await app.relaunch("2027-01-12T12:00");
    await advanceTo("2027-01-12T12:01");
    expect(store.get(subscriptionAtom)).toEqual(cachedSubscription);
  },
);

test("a check that started before a purchase does not revoke it", async () => {
  const { services, store } = await launchApp();
  jest
    .spyOn(services.billing, "getEntitlement")
    .mockImplementation(async () => {
      store.set(saveEntitlementAtom, services.billing.createOrder("yearly"));
      return null;
    });
  await act(() => store.set(refreshSubscriptionAtom));
  expect(store.get(isPremiumAtom)).toBe(true);
});
