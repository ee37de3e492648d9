import fc from "fast-check";

import {
  canAdjustDuration,
  DEFAULT_COUNTDOWN,
  getCountdownStatus,
  getRemainingMs,
  MAX_COUNTDOWN_MIN,
  splitRunningMsByDate,
} from "../../../src/domain/focus/countdown";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { parseTime, setTimeZone } from "../../../test/time";

const RUNNING = { ...DEFAULT_COUNTDOWN, runningSince: 0 };

function splitMinutes(start, now) {
  const countdown = { ...DEFAULT_COUNTDOWN, runningSince: parseTime(start) };
  return [...splitRunningMsByDate(countdown, parseTime(now))].map(
    ([date, durationMs]) => [date, durationMs / MINUTE_MS],
  );
}

test.each([
  ["ready", DEFAULT_COUNTDOWN, 99],
  ["paused", { ...DEFAULT_COUNTDOWN, elapsedMs: 1 }, 99],
  ["running", RUNNING, 24.99],
  ["expired", RUNNING, 25],
])("the status is %s for %j at minute %d", (expected, countdown, minutes) => {
  expect(getCountdownStatus(countdown, minutes * MINUTE_MS)).toBe(expected);
});

test("setting the clock back never leaves more than the duration", () => {
  expect(getRemainingMs(RUNNING, -60 * MINUTE_MS)).toBe(25 * MINUTE_MS);
});

test.each([
  [25, 19, -5, true],
  [25, 20, -5, false],
  [25, 24, 5, true],
  [25, 26, 5, false],
  [MAX_COUNTDOWN_MIN - 5, 0, 5, true],
  [MAX_COUNTDOWN_MIN, 0, 5, false],
])(
  "%i min, at minute %i, can change by %i: %s",
  (durationMin, minutes, changeMin, expected) => {
    expect(
      canAdjustDuration(
        { ...RUNNING, durationMin },
        changeMin,
        minutes * MINUTE_MS,
      ),
    ).toBe(expected);
  },
);

test("focus time is split at midnight and stops at the countdown's end", () => {
  expect(splitMinutes("2027-01-11T23:50", "2027-01-14T08:00")).toEqual([
    ["2027-01-11", 10],
    ["2027-01-12", 15],
  ]);
});

test("a midnight that daylight saving skips still splits the time", () => {
  setTimeZone("Africa/Cairo");
  expect(splitMinutes("2027-04-29T23:50", "2027-04-30T01:05")).toEqual([
    ["2027-04-29", 10],
    ["2027-04-30", 5],
  ]);
});

test("the split time and the remaining time add up to the duration", () => {
  const offsets = fc.integer({ min: -200 * MINUTE_MS, max: 200 * MINUTE_MS });
  const midnight = parseTime("2027-01-12T00:00");
  fc.assert(
    fc.property(offsets, offsets, (startOffset, nowOffset) => {
      const countdown = {
        durationMin: 120,
        elapsedMs: 0,
        runningSince: midnight + startOffset,
      };
      const now = midnight + nowOffset;
      const parts = [
        ...splitRunningMsByDate(countdown, now).values(),
        getRemainingMs(countdown, now),
      ];
      expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
      expect(parts.reduce((sum, part) => sum + part)).toBe(120 * MINUTE_MS);
    }),
    { seed: 2027 },
  );
});
