import type { Database } from "../../src/core/database/Database";
import { addLateness } from "../../src/core/database/repositories/planRepository";
import { saveSchedule } from "../../src/core/database/repositories/scheduleRepository";
import { NIGHT_SCHEDULE } from "../sampleData/sampleUser";
import { seedAlarm } from "../sampleData/seedAlarm";
import { seedWorkouts } from "../sampleData/seedGym";
import { seedPrayer } from "../sampleData/seedPrayer";
import { seedNurseSchedule } from "../sampleData/seedSchedule";
import { pressTestIds, type Scene } from "./scene";

function seedFullDay(database: Database): void {
  seedPrayer(database);
  seedWorkouts(database);
}

export default [
  { name: "today", seed: seedFullDay },
  {
    name: "today-whole-day",
    height: 1500,
    seed: seedFullDay,
    play: () => pressTestIds("past-items-toggle", "done-breakfast"),
  },
  {
    name: "today-ramadan-banner",
    time: "2027-02-15T17:10",
    seed: (database, { alarms }) => {
      seedFullDay(database);
      alarms.setCondition("fullScreen", "denied");
    },
  },
  {
    name: "today-morning",
    time: "2027-01-11T07:50",
    seed: (database) =>
      seedAlarm(database, { startDate: "2027-01-11", endDate: "2027-01-11" }),
  },
  { name: "today-day-off", time: "2027-01-15T09:10", seed: seedPrayer },
  { name: "today-before-alarm", time: "2027-01-12T06:10", seed: seedPrayer },
  {
    name: "today-night-shift",
    time: "2027-01-12T01:20",
    seed: (database) => {
      seedPrayer(database);
      saveSchedule(database, NIGHT_SCHEDULE);
    },
  },
  {
    name: "today-first-night",
    time: "2027-01-12T09:30",
    seed: seedNurseSchedule,
  },
  {
    name: "today-last-night",
    time: "2027-01-13T20:00",
    seed: seedNurseSchedule,
  },
  {
    name: "today-late-sheet",
    time: "2027-01-11T17:45",
    play: () => pressTestIds("late-button"),
  },
  {
    name: "today-dropped-meal",
    seed: (database) => {
      seedPrayer(database);
      addLateness(database, "2027-01-11", 120);
    },
  },
  { name: "today-no-profile", user: "noProfile" },
] satisfies Scene[];
