import { buildSequenceNotifications } from "../../../src/domain/wake/buildWakeNotifications";

test("a chain has no repeat whose sound would outlast its ring", () => {
  const ring = {
    id: "backup",
    type: "ring",
    fireAt: 60_000,
    ringTimeoutMs: 32_000,
    volumePercent: 100,
  };

  const notifications = buildSequenceNotifications([ring], "notifications", 0);

  expect(notifications.map(({ fireAt }) => fireAt)).toEqual([60_000]);
});
