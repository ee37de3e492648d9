import {
  classifyBedtime,
  suggestBedtimes,
} from "../../../src/domain/sleep/bedtime";
import { toLocalTime } from "../../../src/domain/time/localTime";
import { parseTime, setTimeZone } from "../../../test/time";

function listBedtimes(wakeTime: string) {
  return suggestBedtimes(parseTime(wakeTime)).map(({ bedAt }) =>
    toLocalTime(bedAt),
  );
}

describe("suggestBedtimes", () => {
  it("suggests six, five and four cycles after 15 minutes of falling asleep", () => {
    expect(listBedtimes("2027-01-12T07:30")).toEqual([
      "22:15",
      "23:45",
      "01:15",
    ]);
  });

  it("counts elapsed time on a night that daylight saving shortens", () => {
    setTimeZone("Europe/London");
    expect(listBedtimes("2027-03-28T07:30")).toEqual([
      "21:15",
      "22:45",
      "00:15",
    ]);
  });
});

describe("classifyBedtime", () => {
  it.each([
    ["11T22:14", 18, "long"],
    ["11T22:15", 18, "healthy"],
    ["12T00:15", 18, "healthy"],
    ["12T00:16", 18, "tooShort"],
    ["11T21:14", 17, "long"],
    ["11T21:15", 17, "healthy"],
    ["11T23:15", 17, "healthy"],
    ["11T23:16", 17, "tooShort"],
  ])(
    "classifies %s before a 07:30 wake, at age %i, as %s",
    (bedtime, ageYears, expected) => {
      expect(
        classifyBedtime(
          parseTime(`2027-01-${bedtime}`),
          parseTime("2027-01-12T07:30"),
          ageYears,
        ),
      ).toBe(expected);
    },
  );
});
