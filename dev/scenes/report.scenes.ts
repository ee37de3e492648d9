import { seedAlarm } from "../sampleData/seedAlarm";
import { seedFocus } from "../sampleData/seedFocus";
import { seedWorkouts } from "../sampleData/seedGym";
import { seedPremium } from "../sampleData/seedPremium";
import { seedReport } from "../sampleData/seedReport";
import { seedSleep } from "../sampleData/seedSleep";
import { openRoute, type Scene } from "./scene";

const TWO_WEEKS = { startDate: "2026-12-29", endDate: "2027-01-11" };
const TWO_DAYS = { startDate: "2027-01-10", endDate: "2027-01-11" };

const openReport = (): Promise<void> => openRoute("WeeklyReport");

export default [
  {
    name: "report-full",
    height: 1400,
    seed(database, services) {
      seedPremium(database, services);
      seedWorkouts(database);
      seedSleep(database, TWO_WEEKS, [6, 7, 5.5, 8, 8.5, 6.5, 8, 7.5, 8]);
      seedAlarm(database, TWO_WEEKS);
      seedFocus(database, TWO_WEEKS);
      seedReport(database, TWO_WEEKS);
    },
    play: openReport,
  },
  {
    name: "report-partial",
    seed(database, services) {
      seedPremium(database, services);
      seedSleep(database, TWO_DAYS);
    },
    play: openReport,
  },
  { name: "report-empty", seed: seedPremium, play: openReport },
  { name: "report-locked", play: openReport },
] satisfies Scene[];
