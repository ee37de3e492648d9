import fc from "fast-check";

import { createAlarmTexts } from "../../../src/core/alarm/alarmTexts";
import { createI18n } from "../../../src/core/i18n/createI18n";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../src/domain/time/units";
import { findForemostWake } from "../../../src/domain/wake/alarmSelectors";
import {
  buildAlarmRequests,
  isLoudRing,
  selectNativeRequests,
} from "../../../src/domain/wake/buildAlarmRequests";
import {
  advanceAlarmState,
  INITIAL_ALARM_STATE,
  reduceAlarmState,
} from "../../../src/domain/wake/reduceAlarmState";

const DUE_AT = Date.UTC(2027, 0, 11, 4, 30);
const TEXTS = createAlarmTexts(createI18n("en").t);
const WAKE = {
  id: "wake",
  kind: "work",
  planDate: "2027-01-11",
  dueAt: DUE_AT,
  localDateTime: null,
  workStartsAt: null,
};

function createState(settings = {}, upcomingWakes = [WAKE]) {
  return {
    ...INITIAL_ALARM_STATE,
    upcomingWakes,
    settings: { ...INITIAL_ALARM_STATE.settings, ...settings },
  };
}

/** Each step is an action and its time in minutes after `DUE_AT`. */
function applySteps(state, steps: [string, number][]) {
  return steps
    .map(([type, minutes]) => ({
      type,
      code: "6281007031614",
      wakeId: "wake",
      occurredAt: DUE_AT + minutes * MINUTE_MS,
    }))
    .reduce(reduceAlarmState, state);
}

test.each([
  [0.99, "countdown"],
  [1, "awaitingBackup"],
  [2.99, "awaitingBackup"],
  [3, "math"],
  [59.99, "math"],
  [60, "ended"],
])(
  "%d min after solving and doing nothing, the phase is %s",
  (minutes, expected) => {
    const state = applySteps(createState(), [
      ["correctAnswer", 0],
      ["tick", minutes],
    ]);

    expect(state.wakeStates[0].phase).toBe(expected);
  },
);

test.each([
  "awakePressed",
  "checkPressed",
  "barcodeScanned",
  "barcodeSkipped",
  "upEarly",
  "cancelled",
])("%s does not bypass the math", (type) => {
  expect(applySteps(createState(), [[type, 0]]).wakeStates[0].phase).toBe(
    "math",
  );
});

test("a wake cannot be cancelled unless that was offered", () => {
  expect(applySteps(createState(), [["cancelled", -30]]).upcomingWakes).toEqual(
    [WAKE],
  );
});

test("the backup has no barcode", () => {
  const state = applySteps(createState({ isBarcodeOn: true }), [
    ["correctAnswer", 0],
    ["barcodeScanned", 1],
    ["correctAnswer", 4],
  ]);

  expect(state.wakeStates[0]).toMatchObject({
    phase: "countdown",
    backupCount: 1,
  });
});

test("a check is shown before another wake that is ringing", () => {
  const otherWake = { ...WAKE, id: "other", dueAt: DUE_AT + MINUTE_MS };
  const state = applySteps(createState({}, [WAKE, otherWake]), [["tick", 1]]);
  expect(findForemostWake(state).wake.id).toBe("wake");

  const waitingState = applySteps(state, [
    ["correctAnswer", 1],
    ["awakePressed", 1],
  ]);
  expect(findForemostWake(waitingState).wake.id).toBe("other");

  expect(findForemostWake(applySteps(waitingState, [["tick", 4]])).phase).toBe(
    "check",
  );
});

test("a stored volume below the minimum rings at the minimum", () => {
  const [request] = buildAlarmRequests(
    createState({ volumePercent: 0 }),
    "android",
    TEXTS,
  );

  expect(request.volumePercent).toBe(50);
});

describe("whatever the user does", () => {
  const actionTypes = fc.constantFrom(
    "tick",
    "correctAnswer",
    "correctAnswer",
    "wrongAnswer",
    "barcodeScanned",
    "barcodeSkipped",
    "awakePressed",
    "checkPressed",
  );
  const inputLists = fc
    .array(fc.tuple(actionTypes, fc.nat(150)), { maxLength: 90, size: "max" })
    .map((steps) => {
      let occurredAt = DUE_AT;
      return steps.map(([type, delaySec], index) => {
        occurredAt += delaySec * SECOND_MS;
        return { type, code: String(index), wakeId: "wake", occurredAt };
      });
    });

  function expectAfterEachInput(expectState: (state, now: number) => void) {
    fc.assert(
      fc.property(inputLists, fc.boolean(), (inputs, isBarcodeOn) => {
        let state = createState({ isBarcodeOn });
        for (const input of inputs) {
          state = reduceAlarmState(state, input);
          expectState(state, input.occurredAt);
        }
      }),
      { seed: 1, numRuns: 150 },
    );
  }

  test("an unconfirmed wake has a loud ring within six minutes, until its last six", () => {
    expectAfterEachInput((state, now) => {
      const limit = now + 6 * MINUTE_MS;
      if (state.wakeStates[0].outcome || limit >= DUE_AT + HOUR_MS) return;
      const rings = buildAlarmRequests(state, "android", TEXTS).filter(
        isLoudRing,
      );
      expect(rings[0].fireAt).toBeLessThanOrEqual(limit);
    });
  });

  test.each(["android", "alarmKit"])(
    "no %s request is empty or sounds after the hour",
    (mode) => {
      expectAfterEachInput((state) => {
        const invalidRequests = selectNativeRequests(
          buildAlarmRequests(state, mode, TEXTS),
          mode,
        ).filter(
          ({ type, fireAt, ringTimeoutMs }) =>
            !(ringTimeoutMs > 0) ||
            (type !== "deadline" && fireAt + ringTimeoutMs > DUE_AT + HOUR_MS),
        );
        expect(invalidRequests).toEqual([]);
      });
    },
  );

  test("the state is the same whether or not the app ran between inputs", () => {
    fc.assert(
      fc.property(inputLists, (inputs) => {
        const getFinalState = (list) =>
          advanceAlarmState(
            list.reduce(reduceAlarmState, createState()),
            DUE_AT + 4 * HOUR_MS,
          );
        expect(
          getFinalState(inputs.filter(({ type }) => type !== "tick")),
        ).toEqual(getFinalState(inputs));
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
