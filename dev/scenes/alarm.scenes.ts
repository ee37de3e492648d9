import type { Database } from "../../src/core/database/Database";
import { ALARM_SETTINGS } from "../../src/core/database/repositories/alarmSettings";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { addExtraAlarm } from "../../src/core/database/repositories/wakeRepository";
import { MINUTE_MS, SECOND_MS } from "../../src/domain/time/units";
import { evaluateExpression } from "../alarms/evaluateExpression";
import { setAlarmMode } from "../alarms/setAlarmMode";
import type { FakeServices } from "../createFakeServices";
import { seedAlarm } from "../sampleData/seedAlarm";
import { seedPrayer } from "../sampleData/seedPrayer";
import { seedPremium } from "../sampleData/seedPremium";
import {
  findElement,
  openRoute,
  pressTestIds,
  type Scene,
  waitForRender,
} from "./scene";

const BEFORE_ALARM = "2027-01-11T07:29";

async function ringAlarm({ clock }: FakeServices): Promise<void> {
  await clock.advanceBy(MINUTE_MS);
  await findElement("math-problem");
}

async function solveAlarm(services: FakeServices): Promise<void> {
  await ringAlarm(services);
  const { textContent } = await findElement("math-problem");
  const digits = [...String(evaluateExpression(textContent ?? ""))];
  await pressTestIds(...digits.map((digit) => `key-${digit}`), "key-submit");
}

async function waitAfterAwake(
  services: FakeServices,
  durationMs: number,
): Promise<void> {
  await solveAlarm(services);
  await pressTestIds("awake-button");
  await services.clock.advanceBy(durationMs);
  await waitForRender();
}

async function seedBarcode(
  database: Database,
  services: FakeServices,
): Promise<void> {
  await seedPremium(database, services);
  updateSettings(database, ALARM_SETTINGS, { isBarcodeOn: true });
}

const SEQUENCE_SCENES: Scene[] = [
  {
    name: "alarm-math",
    async play(services) {
      await ringAlarm(services);
      await pressTestIds("key-1", "key-submit", "key-8");
    },
  },
  {
    name: "alarm-math-fallback",
    async seed(database, services) {
      await seedBarcode(database, services);
      updateSettings(database, ALARM_SETTINGS, { mathLevel: 3 });
      services.barcode.state.update({ camera: "missing" });
    },
    play: solveAlarm,
  },
  {
    name: "alarm-barcode",
    seed: seedBarcode,
    async play(services) {
      await solveAlarm(services);
      await services.clock.advanceBy(2 * MINUTE_MS);
    },
  },
  {
    name: "alarm-countdown",
    async play(services) {
      await solveAlarm(services);
      await services.clock.advanceBy(12 * SECOND_MS);
    },
  },
  {
    name: "alarm-adhkar",
    seed: (database) => seedPrayer(database),
    play: (services) => waitAfterAwake(services, 20 * SECOND_MS),
  },
  {
    name: "alarm-are-you-awake",
    play: (services) => waitAfterAwake(services, 200 * SECOND_MS),
  },
  {
    name: "alarm-awaiting-backup",
    play: (services) => waitAfterAwake(services, 250 * SECOND_MS),
  },
  {
    name: "alarm-missed",
    play: ({ clock }) => clock.advanceBy(62 * MINUTE_MS),
  },
  {
    name: "alarm-plain-stop",
    async play(services) {
      services.getRandom = () => {
        throw new Error("Simulated crash of the alarm screen");
      };
      await services.clock.advanceBy(MINUTE_MS);
    },
  },
  {
    name: "alarm-after-sleep-now",
    time: "2027-01-11T06:44",
    seed: (database, { clock }) =>
      addExtraAlarm(database, {
        kind: "sleepNow",
        ringAt: clock.getTime() + MINUTE_MS,
      }),
    async play(services) {
      await waitAfterAwake(services, 3 * MINUTE_MS);
      await pressTestIds("check-button");
    },
  },
];

export default [
  ...SEQUENCE_SCENES.map((scene) => ({ time: BEFORE_ALARM, ...scene })),
  {
    name: "alarm-already-up",
    time: "2027-01-11T06:30",
    play: () => pressTestIds("already-up"),
  },
  {
    name: "alarm-banner",
    time: BEFORE_ALARM,
    seed: (_database, { alarms }) => alarms.setCondition("battery", "denied"),
    play: ({ clock }) => clock.advanceBy(120 * MINUTE_MS),
  },
  {
    name: "alarm-check",
    height: 1400,
    seed: (database) =>
      seedAlarm(database, { startDate: "2027-01-05", endDate: "2027-01-11" }),
    play: () => openRoute("AlarmCheck"),
  },
  {
    name: "alarm-check-blocked",
    height: 1100,
    seed(_database, { alarms }) {
      alarms.state.update({ manufacturer: "xiaomi" });
      alarms.setCondition("fullScreen", "denied");
      alarms.setCondition("doNotDisturb", "denied");
    },
    play: () => openRoute("AlarmCheck"),
  },
  {
    name: "alarm-check-quiet",
    seed: (_database, services) => setAlarmMode(services, "notifications"),
    async play() {
      await openRoute("AlarmCheck");
      await pressTestIds("test-alarm");
    },
  },
  {
    name: "alarm-settings",
    height: 1000,
    play: () => openRoute("AlarmSettings"),
  },
  {
    name: "alarm-settings-barcode",
    seed: seedBarcode,
    async play() {
      await openRoute("BarcodeSettings");
      await pressTestIds("practice-scan");
    },
  },
  {
    name: "alarm-settings-barcode-denied",
    async seed(database, services) {
      await seedPremium(database, services);
      services.barcode.state.update({ camera: "denied" });
    },
    async play() {
      await openRoute("BarcodeSettings");
      await pressTestIds("barcode-switch");
    },
  },
] satisfies Scene[];
