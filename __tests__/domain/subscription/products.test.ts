import fc from "fast-check";

import { estimateExpiry } from "../../../src/domain/subscription/products";
import { DAY_MS } from "../../../src/domain/time/units";
import { parseTime } from "../../../test/time";

test.each([
  ["monthly", "2027-01-11", "2027-01-11", "2027-02-11"],
  ["monthly", "2027-01-11", "2027-02-11", "2027-03-11"],
  ["monthly", "2027-01-31", "2027-02-01", "2027-02-28"],
  ["monthly", "2027-01-11", "2026-06-01", "2027-02-11"],
  ["yearly", "2024-02-29", "2027-01-11", "2027-02-28"],
] as const)(
  "a %s plan bought on %s expires, as of %s, on %s",
  (plan, ...dates) => {
    const [purchasedAt, now, expectedExpiry] = dates.map((date) =>
      parseTime(`${date}T12:00`),
    );
    expect(estimateExpiry(plan, purchasedAt, now)).toBe(expectedExpiry);
  },
);

test("a monthly estimate is within the next 31 days", () => {
  const purchaseTimes = fc.integer({
    min: parseTime("2027-01-01T00:00"),
    max: parseTime("2029-01-01T00:00"),
  });
  fc.assert(
    fc.property(
      purchaseTimes,
      fc.integer({ min: 0, max: 3650 * DAY_MS }),
      (purchasedAt, ageMs) => {
        const now = purchasedAt + ageMs;
        const remainingMs = estimateExpiry("monthly", purchasedAt, now) - now;
        expect(remainingMs).toBeGreaterThan(0);
        expect(remainingMs).toBeLessThanOrEqual(31 * DAY_MS);
      },
    ),
    { seed: 8 },
  );
});
