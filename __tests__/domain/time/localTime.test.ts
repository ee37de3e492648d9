import {
  fromMinuteOfDay,
  toTimestamp,
} from "../../../src/domain/time/localTime";
import { parseTime, setTimeZone } from "../../../test/time";

describe("toTimestamp", () => {
  test("resolves a time in the current time zone", () => {
    expect(toTimestamp("2027-01-11", "07:30")).toBe(
      parseTime("2027-01-11T07:30+03:00"),
    );
  });

  test.each([
    ["Europe/London", "2027-03-28", "01:30", "2027-03-28T02:00+01:00"],
    ["Europe/London", "2027-03-28", "01:00", "2027-03-28T02:00+01:00"],
    ["Africa/Cairo", "2027-04-30", "00:45", "2027-04-30T01:00+03:00"],
    ["Australia/Lord_Howe", "2027-10-03", "02:10", "2027-10-03T02:30+11:00"],
  ])(
    "in %s resolves the skipped time %s %s to the jump",
    (timeZone, date, time, expected) => {
      setTimeZone(timeZone);

      expect(toTimestamp(date, time)).toBe(parseTime(expected));
    },
  );

  test("resolves a repeated time to its first occurrence", () => {
    setTimeZone("Europe/London");

    expect(toTimestamp("2027-10-31", "01:30")).toBe(
      parseTime("2027-10-31T01:30+01:00"),
    );
  });
});

test.each([
  [-30, "23:30"],
  [1440, "00:00"],
  [450, "07:30"],
])("fromMinuteOfDay(%d) is %s", (minuteOfDay, expected) => {
  expect(fromMinuteOfDay(minuteOfDay)).toBe(expected);
});
