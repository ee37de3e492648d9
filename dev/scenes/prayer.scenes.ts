import { saveProfile } from "../../src/core/database/repositories/profileRepository";
import { createDeviceLocation } from "../../src/domain/prayer/cities";
import { SAMPLE_PROFILE } from "../sampleData/sampleUser";
import { createPrayerSeed, seedPrayer } from "../sampleData/seedPrayer";
import {
  enterValue,
  findElement,
  openRoute,
  pressTestIds,
  type Scene,
} from "./scene";

const TROMSO = createDeviceLocation({ latitude: 69.65, longitude: 18.96 }).city;

async function openPrayer(...testIds: string[]): Promise<void> {
  await openRoute("Prayer");
  await pressTestIds(...testIds);
}

async function scrollToTestId(testId: string): Promise<void> {
  (await findElement(testId)).scrollIntoView({ block: "nearest" });
}

async function openBeforeSleepDhikr(
  index: number,
  ...testIds: string[]
): Promise<void> {
  await openPrayer(
    "adhkar-occasion-beforeSleep",
    ...Array(index).fill("adhkar-next"),
    ...testIds,
  );
  await scrollToTestId("adhkar-reader");
}

async function searchCity(query: string): Promise<void> {
  await openPrayer("prayer-no-location-action");
  await enterValue("city-search", query);
}

export default [
  {
    name: "prayer-times",
    height: 1120,
    seed: createPrayerSeed({
      isAlarmOn: {
        fajr: true,
        dhuhr: false,
        asr: true,
        maghrib: true,
        isha: true,
      },
    }),
    play: () => openPrayer(),
  },
  {
    name: "prayer-times-night",
    time: "2027-02-11T22:10",
    seed: createPrayerSeed({ isFajrWakeOn: true }),
    play: () => openPrayer(),
  },
  {
    name: "prayer-times-estimated",
    height: 1000,
    user: "noProfile",
    seed: createPrayerSeed({ location: { city: TROMSO, devicePoint: null } }),
    play: () => openPrayer(),
  },
  { name: "prayer-no-location", play: () => openPrayer() },
  {
    name: "prayer-off",
    seed: createPrayerSeed({ isEnabled: false }),
    play: () => openPrayer(),
  },
  {
    name: "prayer-city-denied",
    seed: (_database, { location }) =>
      location.state.update({ status: "denied" }),
    play: () => openPrayer("prayer-no-location-action", "use-my-location"),
  },
  { name: "prayer-city-search", play: () => searchCity("je") },
  { name: "prayer-city-no-match", play: () => searchCity("Atlantis") },
  {
    name: "prayer-adhkar-verses",
    play: () => openBeforeSleepDhikr(2),
  },
  {
    name: "prayer-adhkar-surahs",
    play: () => openBeforeSleepDhikr(3),
  },
  {
    name: "prayer-adhkar-counter",
    play: () => openBeforeSleepDhikr(4, ...Array(12).fill("adhkar-counter")),
  },
  {
    name: "prayer-adhkar-collapsed",
    play: async () => {
      await openPrayer(...Array(3).fill("adhkar-next"));
      await scrollToTestId("adhkar-reader");
    },
  },
  {
    name: "prayer-settings",
    height: 1500,
    seed: createPrayerSeed({
      offsetsMin: { fajr: -2, dhuhr: 0, asr: 0, maghrib: 3, isha: 15 },
    }),
    play: () => openRoute("PrayerSettings"),
  },
  {
    name: "prayer-settings-method",
    seed: seedPrayer,
    play: () => openPrayer("prayer-settings-button", "prayer-method"),
  },
  {
    name: "prayer-ramadan",
    height: 1250,
    time: "2027-02-15T17:10",
    seed: createPrayerSeed({
      notFastingRanges: [{ startDate: "2027-02-17", endDate: "2027-02-18" }],
    }),
    play: () => openRoute("Ramadan"),
  },
  {
    name: "prayer-ramadan-timetable",
    seed: seedPrayer,
    play: async () => {
      await openRoute("Ramadan");
      await scrollToTestId("ramadan-day-2027-02-12");
    },
  },
  {
    name: "prayer-ramadan-child",
    seed: (database) => {
      seedPrayer(database);
      saveProfile(database, { ...SAMPLE_PROFILE, birthDate: "2016-06-01" });
    },
    play: () => openRoute("Ramadan"),
  },
  {
    name: "prayer-ramadan-eid",
    time: "2027-03-09T09:00",
    seed: seedPrayer,
    play: () => openRoute("Ramadan"),
  },
  { name: "prayer-notice-no-location" },
  {
    name: "prayer-notice-eve-after-travel",
    time: "2027-02-07T18:00",
    seed: createPrayerSeed({ confirmedTimeZone: "Europe/London" }),
  },
  { name: "prayer-notice-ramadan", time: "2027-02-15T17:10", seed: seedPrayer },
  { name: "prayer-notice-eid-eve", time: "2027-03-08T20:00", seed: seedPrayer },
] satisfies Scene[];
