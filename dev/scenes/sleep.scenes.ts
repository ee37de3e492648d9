import type { Database } from "../../src/core/database/Database";
import {
  closeOpenSleepLog,
  openSleepLog,
} from "../../src/core/database/repositories/sleepRepository";
import { toTimestamp } from "../../src/domain/time/localTime";
import { seedPrayer } from "../sampleData/seedPrayer";
import { seedSleep } from "../sampleData/seedSleep";
import { enterValue, pressTestIds, type Scene } from "./scene";

function seedWeek(database: Database): void {
  seedSleep(database, { startDate: "2027-01-05", endDate: "2027-01-11" });
}

export default [
  { name: "sleep", seed: seedWeek, play: () => pressTestIds("tab-sleep") },
  { name: "sleep-empty", play: () => pressTestIds("tab-sleep") },
  {
    name: "sleep-partial-week",
    height: 1100,
    seed: (database) => {
      seedSleep(
        database,
        { startDate: "2027-01-08", endDate: "2027-01-09" },
        [6.5, 9.75],
      );
      openSleepLog(database, toTimestamp("2027-01-10", "21:00"));
      closeOpenSleepLog(database, toTimestamp("2027-01-11", "12:10"));
    },
    play: () => pressTestIds("tab-sleep", "bedtime-4"),
  },
  {
    name: "sleep-custom-bedtime",
    play: async () => {
      await pressTestIds("tab-sleep", "custom-bedtime");
      await enterValue("hour-picker", "2");
    },
  },
  {
    name: "sleep-editor",
    seed: seedWeek,
    play: () => pressTestIds("tab-sleep", "night-2027-01-11"),
  },
  {
    name: "sleep-editor-overlap",
    seed: seedWeek,
    play: () => pressTestIds("tab-sleep", "add-night", "wake-date"),
  },
  {
    name: "sleep-now",
    time: "2027-01-11T23:20",
    seed: seedPrayer,
    play: () => pressTestIds("sleep-now", "wake-time-5"),
  },
] satisfies Scene[];
