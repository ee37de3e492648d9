import fc from "fast-check";

import { createDefaultPrayerSettings } from "../../../dev/createDefaultPrayerSettings";
import { MAX_PRAYER_OFFSET_MIN } from "../../../src/domain/prayer/defaults";
import { findNextPrayer } from "../../../src/domain/prayer/nextPrayer";
import { calculatePrayerDay } from "../../../src/domain/prayer/prayerTimes";
import {
  addDaysToDate,
  listDates,
  toLocalDate,
} from "../../../src/domain/time/localDate";
import { toLocalTime } from "../../../src/domain/time/localTime";
import { DAY_MS, MINUTE_MS } from "../../../src/domain/time/units";
import {
  ASR_SCHOOLS,
  PRAYER_METHODS,
  PRAYER_TIME_NAMES,
} from "../../../src/models/prayer";
import { RIYADH_PRAYER_SETTINGS } from "../../../test/planInputs";
import { parseTime, setTimeZone } from "../../../test/time";

const TROMSO_SETTINGS = createDefaultPrayerSettings({
  latitude: 69.6489,
  longitude: 18.95508,
});

function getRiyadhTime(name, date, changes = {}) {
  return toLocalTime(
    calculatePrayerDay({ ...RIYADH_PRAYER_SETTINGS, ...changes }, date).times[
      name
    ],
  );
}

function listTimes(settings, date) {
  const { times } = calculatePrayerDay(settings, date);
  return PRAYER_TIME_NAMES.map((name) => times[name]);
}

/** Returns the times that are NaN, off a whole minute or not after their predecessor. */
function findInvalidTimes(times) {
  return times.filter(
    (time, index) => time % MINUTE_MS !== 0 || time <= times[index - 1],
  );
}

test.each([{ isEnabled: false }, { location: null }])(
  "there are no times with %j",
  (changes) => {
    const settings = { ...RIYADH_PRAYER_SETTINGS, ...changes };

    expect(calculatePrayerDay(settings, "2027-01-11")).toBeNull();
    expect(findNextPrayer(settings, parseTime("2027-01-11T12:35"))).toBeNull();
  },
);

describe("in Ramadan", () => {
  test("Isha in Riyadh on 8 February 2027 is at 19:43", () => {
    expect(getRiyadhTime("isha", "2027-02-08")).toBe("19:43");
  });

  // Isha is 120 minutes after sunset, and Maghrib 2 minutes after it.
  test.each([
    ["ummAlQura", "2027-02-07", 90],
    ["ummAlQura", "2027-02-08", 118],
    ["ummAlQura", "2027-03-08", 118],
    ["ummAlQura", "2027-03-09", 90],
    ["qatar", "2027-02-07", 90],
    ["qatar", "2027-02-08", 88],
  ])(
    "%s on %s has %i minutes from Maghrib to Isha",
    (method, date, expectedMin) => {
      const { times } = calculatePrayerDay(
        { ...RIYADH_PRAYER_SETTINGS, method },
        date,
      );

      expect((times.isha - times.maghrib) / MINUTE_MS).toBe(expectedMin);
    },
  );

  test("the later Isha follows the Hijri offset", () => {
    expect(getRiyadhTime("isha", "2027-02-08", { hijriOffsetDays: -1 })).toBe(
      "19:13",
    );
  });
});

test("an offset moves only its own prayer", () => {
  const offsetsMin = { ...RIYADH_PRAYER_SETTINGS.offsetsMin, maghrib: 3 };

  expect(
    listTimes({ ...RIYADH_PRAYER_SETTINGS, offsetsMin }, "2027-01-11").map(
      toLocalTime,
    ),
  ).toEqual(["05:17", "06:39", "12:01", "15:03", "17:26", "18:53"]);
});

describe("at high latitudes", () => {
  test.each([
    ["Berlin", { latitude: 52.52, longitude: 13.4 }, "2027-06-21"],
    ["Ushuaia", { latitude: -54.8, longitude: -68.3 }, "2027-12-21"],
  ])(
    "midsummer Fajr in %s is a seventh of the night before sunrise",
    (_city, point, date) => {
      const { times } = calculatePrayerDay(
        createDefaultPrayerSettings(point),
        date,
      );

      const nightMs = times.sunrise + DAY_MS - times.maghrib;
      expect(
        Math.abs(times.sunrise - times.fajr - nightMs / 7),
      ).toBeLessThanOrEqual(MINUTE_MS);
    },
  );

  test.each([
    "muslimWorldLeague",
    "ummAlQura",
    "moonsightingCommittee",
    "tehran",
  ])("Tromsø has ordered times through 2027 with %s", (method) => {
    setTimeZone("Europe/Oslo");

    const times = listDates("2027-01-01", 365).flatMap((date) =>
      listTimes({ ...TROMSO_SETTINGS, method }, date),
    );

    expect(findInvalidTimes(times)).toEqual([]);
  });

  test.each([
    ["2027-03-21", false],
    ["2027-06-21", true],
    ["2027-12-21", true],
  ])("Tromsø on %s has isEstimated %s", (date, expected) => {
    expect(calculatePrayerDay(TROMSO_SETTINGS, date).isEstimated).toBe(
      expected,
    );
  });
});

test.each([
  ["Pacific/Apia", { latitude: -13.83, longitude: -171.77 }],
  ["Pacific/Fiji", { latitude: -18.14, longitude: 178.44 }],
  ["Pacific/Honolulu", { latitude: 21.31, longitude: -157.86 }],
])("times in %s fall on the requested date", (timeZone, point) => {
  setTimeZone(timeZone);
  const settings = createDefaultPrayerSettings(point);
  const dates = listDates("2027-01-01", 365);

  expect(
    dates.map((date) =>
      toLocalDate(calculatePrayerDay(settings, date).times.dhuhr),
    ),
  ).toEqual(dates);
});

test("times are ordered whole minutes for any point, method and offsets", () => {
  const offset = fc.integer({
    min: -MAX_PRAYER_OFFSET_MIN,
    max: MAX_PRAYER_OFFSET_MIN,
  });
  const property = fc.property(
    fc.record({
      latitude: fc.integer({ min: -90, max: 90 }),
      longitude: fc.integer({ min: -180, max: 180 }),
    }),
    fc.record({
      method: fc.constantFrom(...PRAYER_METHODS),
      asrSchool: fc.constantFrom(...ASR_SCHOOLS),
      offsetsMin: fc.record({
        fajr: offset,
        dhuhr: offset,
        asr: offset,
        maghrib: offset,
        isha: offset,
      }),
    }),
    fc.nat(3650),
    (devicePoint, changes, dayCount) => {
      const location = { ...RIYADH_PRAYER_SETTINGS.location, devicePoint };
      const times = listTimes(
        { ...RIYADH_PRAYER_SETTINGS, ...changes, location },
        addDaysToDate("2027-01-01", dayCount),
      );
      expect(findInvalidTimes(times)).toEqual([]);
    },
  );
  fc.assert(property, { seed: 1448, numRuns: 500 });
});

describe("the next prayer", () => {
  test.each([
    ["2027-01-11T00:30", "fajr", "2027-01-11"],
    ["2027-01-11T06:00", "dhuhr", "2027-01-11"],
    ["2027-01-11T15:03", "asr", "2027-01-11"],
    ["2027-01-11T15:04", "maghrib", "2027-01-11"],
    ["2027-01-11T22:00", "fajr", "2027-01-12"],
  ])("at %s is %s of %s", (now, name, date) => {
    expect(
      findNextPrayer(RIYADH_PRAYER_SETTINGS, parseTime(now)),
    ).toMatchObject({
      name,
      date,
    });
  });

  test("can belong to the previous date after midnight", () => {
    setTimeZone("Europe/Oslo");

    expect(
      findNextPrayer(TROMSO_SETTINGS, parseTime("2027-06-22T00:01")),
    ).toMatchObject({ name: "maghrib", date: "2027-06-21" });
  });
});
