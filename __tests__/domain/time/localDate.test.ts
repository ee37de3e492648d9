import {
  calculateAge,
  countDaysBetween,
  listDates,
} from "../../../src/domain/time/localDate";
import { setTimeZone } from "../../../test/time";

test("listDates neither skips nor repeats a date whose midnight does not exist", () => {
  setTimeZone("Africa/Cairo");

  expect(listDates("2027-04-29", 3)).toEqual([
    "2027-04-29",
    "2027-04-30",
    "2027-05-01",
  ]);
});

test("countDaysBetween counts a 23-hour day as one", () => {
  setTimeZone("Europe/London");

  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

test.each([
  ["2027-05-31", 17],
  ["2027-06-01", 18],
])("on %s a person born on 2009-06-01 is %d", (date, expected) => {
  expect(calculateAge("2009-06-01", date)).toBe(expected);
});
