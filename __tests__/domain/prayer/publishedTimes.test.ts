import { createDefaultPrayerSettings } from "../../../dev/createDefaultPrayerSettings";
import { calculatePrayerDay } from "../../../src/domain/prayer/prayerTimes";
import { toTimestamp } from "../../../src/domain/time/localTime";
import { MINUTE_MS } from "../../../src/domain/time/units";
import { PRAYER_NAMES } from "../../../src/models/prayer";
import { setTimeZone } from "../../../test/time";

const RAMADAN_DATE = "2026-03-01";

/** Fajr, Dhuhr, Asr, Maghrib and Isha. docs/prayer.md names each authority. */
const TIMETABLES = [
  {
    city: "Abu Dhabi",
    timeZone: "Asia/Dubai",
    point: { latitude: 24.4539, longitude: 54.3773 },
    timesByDate: {
      "2026-03-01": "05:28 12:37 15:56 18:28 19:41",
      "2026-06-21": "04:05 12:27 15:45 19:17 20:43",
      "2026-12-21": "05:39 12:23 15:20 17:42 19:01",
    },
  },
  {
    city: "Casablanca",
    timeZone: "Africa/Casablanca",
    point: { latitude: 33.5731, longitude: -7.5898 },
    timesByDate: {
      "2026-04-19": "05:22 13:35 17:09 20:09 21:28",
      "2026-05-03": "05:02 13:33 17:10 20:20 21:42",
      "2026-05-18": "04:44 13:32 17:11 20:31 21:58",
    },
  },
  {
    city: "Doha",
    timeZone: "Asia/Qatar",
    point: { latitude: 25.2854, longitude: 51.531 },
    timesByDate: {
      "2026-03-01": "04:40 11:46 15:07 17:39 19:09",
      "2026-06-21": "03:13 11:36 14:58 18:29 19:59",
      "2026-12-21": "04:52 11:32 14:29 16:51 18:21",
    },
  },
  {
    city: "Jakarta",
    timeZone: "Asia/Jakarta",
    point: { latitude: -6.2088, longitude: 106.8456 },
    timesByDate: {
      "2026-05-01": "04:36 11:53 15:14 17:50 19:00",
      "2026-05-15": "04:35 11:53 15:14 17:47 18:59",
      "2026-05-30": "04:36 11:54 15:15 17:47 19:01",
    },
  },
  {
    city: "Kuala Lumpur",
    timeZone: "Asia/Kuala_Lumpur",
    point: { latitude: 3.139, longitude: 101.6869 },
    timesByDate: {
      "2026-03-01": "06:17 13:28 16:43 19:29 20:38",
      "2026-06-21": "05:52 13:18 16:44 19:27 20:43",
      "2026-12-21": "06:01 13:14 16:37 19:11 20:26",
    },
  },
  {
    city: "London",
    timeZone: "Europe/London",
    point: { latitude: 51.5176, longitude: -0.0655 },
    toleranceMin: 11,
    timesByDate: {
      "2026-03-01": "05:06 12:18 15:04 17:44 19:10",
      "2026-06-21": "02:40 13:07 17:25 21:25 22:43",
      "2026-12-21": "06:21 12:04 13:38 15:57 17:34",
    },
  },
  {
    city: "Makkah",
    timeZone: "Asia/Riyadh",
    point: { latitude: 21.4267, longitude: 39.8317 },
    timesByDate: {
      "2026-03-01": "05:25 12:33 15:55 18:25 20:25",
      "2026-06-21": "04:12 12:23 15:43 19:06 20:36",
      "2026-12-21": "05:33 12:19 15:23 17:44 19:14",
    },
  },
  {
    city: "Muscat",
    timeZone: "Asia/Muscat",
    point: { latitude: 23.5833, longitude: 58.2667 },
    timesByDate: {
      "2026-03-01": "05:14 12:24 15:45 18:14 19:25",
      "2026-06-21": "03:53 12:14 15:31 19:01 20:24",
      "2026-12-21": "05:24 12:10 15:10 17:30 18:46",
    },
  },
  {
    city: "Riyadh",
    timeZone: "Asia/Riyadh",
    point: { latitude: 24.67, longitude: 46.69 },
    timesByDate: {
      "2026-03-01": "04:58 12:06 15:27 17:56 19:56",
      "2026-06-21": "03:34 11:56 15:16 18:46 20:16",
      "2026-12-21": "05:10 11:52 14:50 17:10 18:40",
    },
  },
  {
    city: "Singapore",
    timeZone: "Asia/Singapore",
    point: { latitude: 1.3024, longitude: 103.859 },
    timesByDate: {
      "2026-03-01": "05:57 13:18 16:31 19:21 20:29",
      "2026-06-21": "05:37 13:08 16:33 19:13 20:28",
      "2026-12-21": "05:38 13:05 16:29 19:05 20:20",
    },
  },
  {
    city: "Algiers",
    timeZone: "Africa/Algiers",
    point: { latitude: 36.7456, longitude: 3.0511 },
    timesByDate: {
      "2026-03-01": "05:54 13:01 16:14 18:46 20:05",
      "2026-06-21": "03:38 12:51 16:43 20:14 21:56",
    },
  },
  {
    city: "Tunis",
    timeZone: "Africa/Tunis",
    point: { latitude: 36.8094, longitude: 10.1703 },
    timesByDate: {
      "2026-03-01": "05:23 12:39 15:44 18:16 19:40",
      "2026-06-21": "03:08 12:28 16:13 19:44 21:35",
    },
  },
  {
    city: "Benghazi",
    timeZone: "Africa/Tripoli",
    point: { latitude: 32.0286, longitude: 20.0271 },
    timesByDate: {
      "2026-03-01": "05:44 12:56 16:08 18:41 20:00",
      "2026-06-21": "03:51 12:45 16:21 19:52 21:30",
    },
  },
  {
    city: "Baghdad",
    timeZone: "Asia/Baghdad",
    point: { latitude: 33.4074, longitude: 44.3613 },
    timesByDate: {
      "2026-03-01": "05:08 12:20 15:34 18:02 19:17",
      "2026-06-21": "03:10 12:09 15:51 19:18 20:52",
    },
  },
  {
    city: "Zarqa",
    timeZone: "Asia/Amman",
    point: { latitude: 32.0628, longitude: 36.0772 },
    timesByDate: {
      "2026-05-02": "04:20 12:34 16:14 19:24 20:48",
    },
  },
];

test.each(TIMETABLES)(
  "default settings match the timetable of $city",
  ({ timeZone, point, timesByDate, toleranceMin = 3 }) => {
    setTimeZone(timeZone);
    const settings = createDefaultPrayerSettings(point);

    const errorsMin = Object.entries(timesByDate).flatMap(([date, row]) => {
      const { times } = calculatePrayerDay(settings, date);
      return row
        .split(" ")
        .map(
          (time, index) =>
            Math.abs(times[PRAYER_NAMES[index]] - toTimestamp(date, time)) /
            MINUTE_MS,
        );
    });

    expect(Math.max(...errorsMin)).toBeLessThanOrEqual(toleranceMin);
  },
);

test.each(TIMETABLES.filter(({ timesByDate }) => RAMADAN_DATE in timesByDate))(
  "Iftar in $city is not before the published Maghrib",
  ({ timeZone, point, timesByDate }) => {
    setTimeZone(timeZone);
    const publishedMaghrib = timesByDate[RAMADAN_DATE].split(" ")[3];

    const { times } = calculatePrayerDay(
      createDefaultPrayerSettings(point),
      RAMADAN_DATE,
    );

    expect(times.maghrib).toBeGreaterThanOrEqual(
      toTimestamp(RAMADAN_DATE, publishedMaghrib),
    );
  },
);
