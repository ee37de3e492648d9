import fc from "fast-check";

import { buildDayPlans } from "../../../src/domain/plan/buildDayPlan";
import { listPlanEvents } from "../../../src/domain/reminders/planEvents";
import { addDaysToDate } from "../../../src/domain/time/localDate";
import { HOUR_MS } from "../../../src/domain/time/units";
import {
  createInputsArbitrary,
  createLatenessArbitrary,
} from "../../../test/planArbitraries";
import { RIYADH_PRAYER_SETTINGS } from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

const SILENT_TYPES = ["wake", "work", "rest", "nap", "bed"];

// An ordinary week, and the start, middle and end of Ramadan.
test.each(["2027-01-13", "2027-02-06", "2027-02-17", "2027-03-06"])(
  "after %s, the events match the items of the full plan",
  (startDate) => {
    const from = parseTime(`${addDaysToDate(startDate, 1)}T02:00`);
    const isInRange = (time: number) =>
      time >= from && time < from + 48 * HOUR_MS;

    fc.assert(
      fc.property(
        createInputsArbitrary(startDate),
        createLatenessArbitrary(startDate),
        (generatedInputs, lateness) => {
          const inputs = {
            ...generatedInputs,
            ...lateness,
            prayerSettings: RIYADH_PRAYER_SETTINGS,
          };
          const expected = buildDayPlans(
            inputs,
            addDaysToDate(startDate, -1),
            6,
          ).flatMap(({ date, items, alarms }) => {
            const isAsleepAt = (time: number) =>
              items.some(
                (item) =>
                  (item.type === "bed" || item.type === "nap") &&
                  item.plannedAt <= time &&
                  time < item.endsAt,
              );
            return items
              .filter(
                ({ type, plannedAt }) =>
                  isInRange(plannedAt) && !SILENT_TYPES.includes(type),
              )
              .filter(
                ({ type, plannedAt }) =>
                  type === "prayer" || !isAsleepAt(plannedAt),
              )
              .filter(({ id }) => !alarms.some((alarm) => alarm.id === id))
              .map((item) =>
                [item.plannedAt, "slot" in item && [date, item.id]].join(),
              );
          });

          const actual = listPlanEvents(inputs, {
            from,
            disabledKinds: ["windDown"],
            sleepNowAlarmAt: null,
          })
            .filter(({ fireAt }) => isInRange(fireAt))
            .map((event) =>
              [
                event.fireAt,
                "slot" in event && [event.planDate, event.itemId],
              ].join(),
            );

          expect(actual.sort()).toEqual(expected.sort());
        },
      ),
      { seed: 20270208, numRuns: 20 },
    );
  },
);
