import { addFocusTime } from "../../src/core/database/repositories/focusTimeRepository";
import { MINUTE_MS, SECOND_MS } from "../../src/domain/time/units";
import type { FakeServices } from "../createFakeServices";
import { seedOpenTasks } from "../sampleData/seedFocus";
import { enterValue, pressTestIds, type Scene, waitForRender } from "./scene";

const ARABIC_TITLES = [
  "إنهاء مسودة الميزانية",
  "الاتصال بالبنك",
  "الرد على المورّد",
  "حجز صيانة السيارة",
];

const seed: Scene["seed"] = (database, { system }) => {
  const isArabic = system.state.get().direction === "rtl";
  seedOpenTasks(database, isArabic ? ARABIC_TITLES : undefined);
  addFocusTime(database, "2027-01-11", 43 * MINUTE_MS);
};

async function runCountdown(
  { clock }: FakeServices,
  durationSec: number,
): Promise<void> {
  await pressTestIds("tab-focus", "toggle-timer");
  clock.setTime(clock.getTime() + durationSec * SECOND_MS);
  await waitForRender();
}

export default [
  { name: "focus-empty", play: () => pressTestIds("tab-focus") },
  { name: "focus-ready", seed, play: () => pressTestIds("tab-focus") },
  {
    name: "focus-running",
    seed,
    play: (services) => runCountdown(services, 448),
  },
  {
    name: "focus-expired",
    seed,
    play: (services) => runCountdown(services, 1500),
  },
  {
    name: "focus-done",
    seed,
    height: 960,
    play: async (services) => {
      await runCountdown(services, 1200);
      await pressTestIds("complete-active-task");
    },
  },
  {
    name: "focus-quick-note",
    seed,
    play: () => pressTestIds("tab-focus", "toggle-timer", "quick-note"),
  },
  {
    name: "focus-edit-error",
    seed,
    play: async () => {
      await pressTestIds("tab-focus", "task-2");
      await enterValue("task-title-field", " ");
      await pressTestIds("save-task");
    },
  },
] satisfies Scene[];
