import fc from "fast-check";

import { findRamadan, getHijriDate } from "../../../src/domain/prayer/hijri";
import {
  isFastingDate,
  isRamadanDate,
  setFasting,
} from "../../../src/domain/prayer/ramadan";
import {
  getRamadanStatus,
  listRamadanDays,
} from "../../../src/domain/prayer/ramadanStatus";
import { addDaysToDate, listDates } from "../../../src/domain/time/localDate";
import { RIYADH_PRAYER_SETTINGS } from "../../../test/planInputs";
import { parseTime } from "../../../test/time";

describe("the calendar", () => {
  test.each([
    ["2024-03-11", "2024-04-09"],
    ["2026-02-18", "2026-03-19"],
    ["2027-02-08", "2027-03-08"],
    ["2028-01-28", "2028-02-25"],
    ["2030-12-26", "2031-01-23"],
  ])("has Ramadan from %s to %s", (startDate, endDate) => {
    const boundaryDates = [
      addDaysToDate(startDate, -1),
      startDate,
      endDate,
      addDaysToDate(endDate, 1),
    ];

    expect(
      boundaryDates.map((date) => isRamadanDate(RIYADH_PRAYER_SETTINGS, date)),
    ).toEqual([false, true, true, false]);
    expect(findRamadan(addDaysToDate(startDate, -300), 0)).toEqual({
      startDate,
      endDate,
    });
  });

  test("numbers months from 1", () => {
    expect(getHijriDate("2027-02-08", 0)).toEqual({
      year: 1448,
      month: 9,
      day: 1,
    });
  });

  test.each([
    [-1, "2027-02-09", "2027-03-09"],
    [2, "2027-02-06", "2027-03-06"],
  ])(
    "with offset %i has Ramadan from %s to %s",
    (offsetDays, startDate, endDate) => {
      expect(findRamadan("2027-01-11", offsetDays)).toEqual({
        startDate,
        endDate,
      });
    },
  );

  test.each(["1937-03-13", "2077-11-17"])(
    "has no date for %s, outside its range",
    (date) => {
      expect(getHijriDate(date, 0)).toBeNull();
    },
  );

  test.each(["2077-11-01", "2099-01-01"])("has no Ramadan after %s", (date) => {
    expect(
      getRamadanStatus(RIYADH_PRAYER_SETTINGS, parseTime(`${date}T12:00`)),
    ).toBeNull();
  });
});

test.each([
  ["an adult", {}, "1996-06-01", true],
  ["a user with no profile", {}, null, true],
  ["a user who turns 13 that day", {}, "2014-02-08", true],
  ["a child", {}, "2014-02-09", false],
  ["a child who opted in", { isChildFastingOn: true }, "2014-02-09", true],
  ["a user who turned prayer off", { isEnabled: false }, "1996-06-01", false],
  ["a user with no location", { location: null }, "1996-06-01", false],
  ["a user with Hijri offset -1", { hijriOffsetDays: -1 }, "1996-06-01", false],
])(
  "fasting on 8 February 2027 for %s",
  (_user, changes, birthDate, expected) => {
    expect(
      isFastingDate(
        { ...RIYADH_PRAYER_SETTINGS, ...changes },
        birthDate,
        "2027-02-08",
      ),
    ).toBe(expected);
  },
);

test("each date follows the last fasting choice that covers it", () => {
  const dates = listDates("2027-02-08", 29);
  const choice = fc
    .tuple(fc.constantFrom(...dates), fc.nat(10), fc.boolean())
    .map(([startDate, dayCount, isFasting]) => ({
      range: { startDate, endDate: addDaysToDate(startDate, dayCount) },
      isFasting,
    }));
  const property = fc.property(fc.array(choice), (choices) => {
    const notFastingRanges = choices.reduce(
      (ranges, { range, isFasting }) => setFasting(ranges, range, isFasting),
      [],
    );
    const expected = dates.map(
      (date) =>
        choices.findLast(
          ({ range }) => range.startDate <= date && date <= range.endDate,
        )?.isFasting ?? true,
    );
    expect(
      dates.map((date) =>
        isFastingDate(
          { ...RIYADH_PRAYER_SETTINGS, notFastingRanges },
          null,
          date,
        ),
      ),
    ).toEqual(expected);
  });
  fc.assert(property, { seed: 1448 });
});

test.each([
  ["2027-02-07T14:59", "upcoming", "2027-02-08"],
  ["2027-02-07T15:00", "eve", "2027-02-08"],
  ["2027-02-07T23:59", "eve", "2027-02-08"],
  ["2027-02-08T00:00", "ongoing", "2027-02-08"],
  ["2027-02-08T17:45", "ongoing", "2027-02-08"],
  ["2027-02-08T17:46", "ongoing", "2027-02-09"],
  ["2027-03-08T17:00", "ongoing", "2027-03-08"],
  ["2027-03-08T19:00", "eidEve", "2028-01-28"],
  ["2027-03-09T22:00", "eid", "2028-01-28"],
  ["2027-03-10T00:00", "upcoming", "2028-01-28"],
])(
  "at %s the phase is %s and the next fast is on %s",
  (now, phase, nextFastDate) => {
    expect(
      getRamadanStatus(RIYADH_PRAYER_SETTINGS, parseTime(now)),
    ).toMatchObject({
      phase,
      nextFastDate,
    });
  },
);

test("the list of days ends before Eid", () => {
  expect(
    listRamadanDays(RIYADH_PRAYER_SETTINGS, null, "2027-03-07").map(
      ({ date }) => date,
    ),
  ).toEqual(["2027-03-07", "2027-03-08"]);
});
