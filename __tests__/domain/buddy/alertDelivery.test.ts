import { getAlertStatus } from "../../../src/domain/buddy/alertDelivery";
import { SECOND_MS } from "../../../src/domain/time/units";

test.each([
  ["sending", 60, "sending"],
  ["sending", 61, "failed"],
  ["sent", 61, "sent"],
] as const)(
  "an alert stored as %s is, after %d s, %s",
  (status, ageSeconds, expectedStatus) => {
    expect(
      getAlertStatus({ status, occurredAt: 0 }, ageSeconds * SECOND_MS),
    ).toBe(expectedStatus);
  },
);
