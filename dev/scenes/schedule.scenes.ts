import type { Database } from "../../src/core/database/Database";
import {
  saveDateOverride,
  saveSchedule,
} from "../../src/core/database/repositories/scheduleRepository";
import { EMPTY_SCHEDULE } from "../../src/domain/schedule/defaults";
import { seedPrayer } from "../sampleData/seedPrayer";
import { seedNurseSchedule, seedSchedule } from "../sampleData/seedSchedule";
import { enterValue, openRoute, pressTestIds, type Scene } from "./scene";

function seedNurse(database: Database): void {
  seedNurseSchedule(database);
  seedSchedule(database, { startDate: "2027-01-11", endDate: "2027-01-11" });
  saveDateOverride(database, {
    date: "2027-01-19",
    shiftId: null,
    wakeTime: null,
    isAlarmOn: false,
  });
  seedPrayer(database);
}

function createPlay(
  route: "Schedule" | "UpcomingDays",
  ...testIds: string[]
): () => Promise<void> {
  return async () => {
    await openRoute(route);
    await pressTestIds(...testIds);
  };
}

export default [
  { name: "schedule-office", play: createPlay("Schedule") },
  {
    name: "schedule-nurse",
    height: 1400,
    seed: seedNurse,
    play: createPlay("Schedule"),
  },
  {
    name: "schedule-no-job",
    seed: (database) => saveSchedule(database, EMPTY_SCHEDULE),
    play: createPlay("Schedule"),
  },
  {
    name: "schedule-no-profile",
    user: "noProfile",
    play: createPlay("Schedule"),
  },
  {
    name: "schedule-date",
    seed: seedNurse,
    play: createPlay("Schedule", "date-2027-01-19"),
  },
  {
    name: "schedule-short-sleep",
    seed: seedNurse,
    play: createPlay("Schedule", "date-2027-01-14", "date-shift-1"),
  },
  {
    name: "schedule-leave",
    seed: seedNurse,
    play: createPlay("Schedule", "leave-2027-01-25"),
  },
  {
    name: "schedule-shift",
    play: createPlay("Schedule", "shift-1", "ramadan-hours"),
  },
  {
    name: "schedule-shift-overlap",
    seed(database) {
      seedNurseSchedule(database);
      saveDateOverride(database, {
        date: "2027-01-14",
        shiftId: 1,
        wakeTime: null,
        isAlarmOn: null,
      });
    },
    async play() {
      await createPlay("Schedule", "shift-2", "end-time")();
      await enterValue("minute-picker", "30");
      await pressTestIds("picker-done");
    },
  },
  {
    name: "schedule-pattern-weekly",
    play: createPlay("Schedule", "edit-pattern"),
  },
  {
    name: "schedule-pattern-rotation",
    play: createPlay(
      "Schedule",
      "edit-pattern",
      "pattern-kind-rotation",
      "preset-twoDaysTwoNights",
    ),
  },
  {
    name: "schedule-upcoming",
    height: 1300,
    seed: seedNurse,
    play: createPlay("UpcomingDays", "upcoming-2027-01-12"),
  },
  {
    name: "schedule-upcoming-skipped",
    play: createPlay("UpcomingDays", "skip-next-alarm"),
  },
  {
    name: "schedule-upcoming-too-late",
    async play() {
      await createPlay("UpcomingDays", "change-next-alarm")();
      await enterValue("hour-picker", "9");
    },
  },
  {
    name: "schedule-upcoming-no-alarm",
    seed: (database) =>
      saveSchedule(database, { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false }),
    play: createPlay("UpcomingDays"),
  },
] satisfies Scene[];
