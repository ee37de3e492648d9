import { setImmediate } from "node:timers/promises";

import { formatISO } from "date-fns/formatISO";
import initSqlJs from "sql.js";

import { Database } from "../../src/core/database/Database";
import { DAY_MS } from "../../src/domain/time/units";
import type { AlarmMode } from "../../src/models/alarm";
import { Oracle } from "./oracle/Oracle";
import { PROCESS_ENDED_MESSAGE } from "./phone/AppProcess";
import { CachingSqlite } from "./phone/CachingSqlite";
import { APP_READY_DELAY_MS, SimulatedPhone } from "./phone/SimulatedPhone";
import { SystemSettings } from "./phone/SystemSettings";
import { Random } from "./Random";
import { type Counters, Recorder, type Violation } from "./Recorder";
import { scheduleDay } from "./scheduleDay";
import type { SimulationContext } from "./SimulationContext";
import { Timeline } from "./Timeline";
import { TimeZones } from "./TimeZones";
import { seedRandomUser, TIME_ZONES } from "./user/randomUser";
import { Sleeper } from "./user/Sleeper";
import type { World } from "./World";

export const PLATFORMS: AlarmMode[] = ["android", "alarmKit", "notifications"];

/** Each delivery and refill of reminders plans whole days, which is slow. */
const REMINDER_PHONE_INTERVAL = 40;
/** Before Ramadan, the spring and autumn transitions, midsummer and a new year. */
const START_DATES = [
  "2027-01-20",
  "2027-02-25",
  "2027-03-20",
  "2027-05-25",
  "2027-09-20",
  "2027-12-20",
];

export interface PhoneRun {
  seed: number;
  phoneIndex: number;
  nightCount: number;
}

export interface PhoneResult extends PhoneRun {
  platform: AlarmMode;
  counters: Counters;
  violation: Violation | null;
}

export interface SimulationHost {
  setTimeZone(zone: string): void;
  writeTrace?(line: string): void;
}

/** Runs one phone until its first violation. The result depends only on `run`. */
export async function simulatePhone(
  run: PhoneRun,
  host: SimulationHost,
): Promise<PhoneResult> {
  const databaseFile = new (await initSqlJs()).Database();
  // Avoids most calls to Emscripten's slow file system.
  databaseFile.run(
    "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY",
  );
  const context = createContext(run, host);
  const { random, recorder } = context;
  const database = new Database(new CachingSqlite(databaseFile));
  seedRandomUser(database, context);

  const platform = PLATFORMS[run.phoneIndex % PLATFORMS.length];
  const hasReminders = run.phoneIndex % REMINDER_PHONE_INTERVAL === 2;
  if (hasReminders)
    recorder.countEvent("totals", "nightsWithReminders", run.nightCount);
  const phone = new SimulatedPhone(context, {
    platform,
    hasReminders,
    databaseFile,
  });
  phone.os.notifications.state.update({
    allowsCriticalAlerts: random.drawBoolean(0.5),
  });
  const settings = new SystemSettings(context, phone);
  const oracle = new Oracle(context, phone, settings, database);

  const { warn } = console;
  console.warn = (operation, error) =>
    checkLoggedError(recorder, `${operation} ${error}`);
  try {
    await runNights(
      {
        ...context,
        phone,
        settings,
        oracle,
        noVisitsUntilMs: 0,
        unattendedUntilMs: 0,
      },
      run.nightCount,
    );
    oracle.checkWholeHistory();
  } finally {
    console.warn = warn;
    databaseFile.close();
  }
  return {
    ...run,
    platform,
    counters: recorder.counters,
    violation: recorder.violation,
  };
}

function createContext(
  { seed, phoneIndex }: PhoneRun,
  { setTimeZone, writeTrace }: SimulationHost,
): SimulationContext {
  const random = new Random(`${seed}/${phoneIndex}`);
  const timeline = new Timeline(
    Date.parse(random.drawItem(START_DATES)) +
      random.drawInteger(0, 20 * DAY_MS),
  );
  const zones = new TimeZones(random.drawItem(TIME_ZONES), setTimeZone);
  const recorder = new Recorder(
    writeTrace &&
      ((message) =>
        writeTrace(
          `${zones.runInSystemZone(() => formatISO(timeline.now))} ${message}`,
        )),
  );
  return { random, recorder, timeline, zones };
}

async function runNights(world: World, nightCount: number): Promise<void> {
  const { oracle, phone, recorder, timeline } = world;
  const sleeper = new Sleeper(world);
  let isFinished = false;
  let previousDescription = "";

  async function scheduleDays(): Promise<void> {
    phone.openApp();
    await timeline.waitFor(2 * APP_READY_DELAY_MS);
    phone.closeApp();
    for (let nightIndex = 0; nightIndex < nightCount; nightIndex++) {
      scheduleDay(world);
      await timeline.waitFor(DAY_MS);
    }
    isFinished = true;
  }

  scheduleDays();
  for (;;) {
    // Lets every promise that the last event started settle.
    await setImmediate();
    const nextCheckAt = oracle.checkInvariants();
    if (recorder.trace) {
      const description = describePhone(world);
      if (description !== previousDescription) recorder.trace(description);
      previousDescription = description;
    }
    if (isFinished || recorder.violation) return;
    sleeper.reactToSounds();
    timeline.runNextTimer(nextCheckAt - timeline.now);
  }
}

/** The engine logs the errors that it handles. Only the injected ones may occur. */
function checkLoggedError(recorder: Recorder, message: string): void {
  const isFailedWrite = message.includes("disk is full");
  if (isFailedWrite) recorder.countEvent("faults", "rejectedCommit");
  recorder.assertInvariant(
    "noUnexpectedError",
    isFailedWrite || message.includes(PROCESS_ENDED_MESSAGE),
    message,
  );
}

function describePhone({ oracle, phone, settings, zones }: World): string {
  const sounds = oracle.sounds.map(
    ({ level, source, wakeId }) => `${level} ${source} ${wakeId}`,
  );
  const phases = phone.process?.state?.wakeStates.map(
    ({ wake, phase }) => `${wake.id} ${phase}`,
  );
  return `  ${phone.runState} ${zones.systemZone} denied=[${[...settings.deniedPermissions]}] sounds=[${[...new Set(sounds)]}] process=${phases ? `[${phases}]` : "none"}`;
}
