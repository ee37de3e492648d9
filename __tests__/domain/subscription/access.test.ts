import { grantsPremium } from "../../../src/domain/subscription/access";
import type { Subscription } from "../../../src/models/premium";
import { parseTime } from "../../../test/time";

const SUBSCRIPTION: Subscription = {
  productId: "app.bukoor.premium.monthly",
  plan: "monthly",
  isActive: true,
  expiresAt: parseTime("2027-02-11T12:00"),
  lastCheckedAt: parseTime("2027-01-11T12:00"),
};

test.each([
  ["2027-02-11T11:59", true],
  ["2027-02-14T11:59", true],
  ["2027-02-14T12:00", false],
])(
  "at %s, a cached subscription that expires on 11 February grants premium: %s",
  (time, expected) => {
    expect(grantsPremium(SUBSCRIPTION, parseTime(time))).toBe(expected);
  },
);

test.each([null, { ...SUBSCRIPTION, isActive: false }])(
  "%j grants nothing",
  (subscription) => {
    expect(grantsPremium(subscription, SUBSCRIPTION.lastCheckedAt)).toBe(false);
  },
);

test("an entitlement that the store confirms during its billing grace period counts", () => {
  const lastCheckedAt = parseTime("2027-02-20T12:00");
  expect(grantsPremium({ ...SUBSCRIPTION, lastCheckedAt }, lastCheckedAt)).toBe(
    true,
  );
});
