import type { Database } from "../../../src/core/database/Database";
import { ALARM_SETTINGS } from "../../../src/core/database/repositories/alarmSettings";
import {
  addLeave,
  saveDateOverride,
  saveSchedule,
} from "../../../src/core/database/repositories/scheduleRepository";
import { updateSettings } from "../../../src/core/database/repositories/settingsRepository";
import { openSleepLog } from "../../../src/core/database/repositories/sleepRepository";
import {
  addExtraAlarm,
  removeExtraAlarm,
} from "../../../src/core/database/repositories/wakeRepository";
import { logError } from "../../../src/core/logError";
import { addDaysToDate, toLocalDate } from "../../../src/domain/time/localDate";
import { floorToMinute } from "../../../src/domain/time/localTime";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../../../src/domain/time/units";
import { scheduleRandomCrash } from "../faults";
import { APP_READY_DELAY_MS } from "../phone/SimulatedPhone";
import type { World } from "../World";
import { drawAlarmSettings, drawSchedule, drawWakeTime } from "./randomUser";
import { performAction } from "./wakeActions";

const ALREADY_UP_WINDOW_MS = 2 * HOUR_MS;

interface Edit {
  /** Per visit. */
  probability: number;
  write(database: Database, world: World): void;
}

const EDITS: Record<string, Edit> = {
  scheduleReplaced: {
    probability: 0.03,
    write: (database, { random, timeline }) =>
      saveSchedule(database, drawSchedule(random, toLocalDate(timeline.now))),
  },
  dateEdited: {
    probability: 0.08,
    write: (database, { random, timeline }) =>
      saveDateOverride(database, {
        date: addDaysToDate(
          toLocalDate(timeline.now),
          random.drawInteger(0, 2),
        ),
        shiftId: random.drawItem([null, null, "dayOff"] as const),
        wakeTime: random.drawItem([null, drawWakeTime(random)]),
        isAlarmOn: random.drawItem([null, true, false]),
      }),
  },
  leaveAdded: {
    probability: 0.01,
    write(database, world) {
      const { random, timeline } = world;
      const startDate = addDaysToDate(toLocalDate(timeline.now), 1);
      const dayCount = random.drawItem([1, 3, 7, 35]);
      addLeave(database, {
        startDate,
        endDate: addDaysToDate(startDate, dayCount - 1),
      });
      world.noVisitsUntilMs = timeline.elapsedMs + (dayCount + 2) * DAY_MS;
    },
  },
  alarmSettingsEdited: {
    probability: 0.04,
    write: (database, { random }) =>
      updateSettings(database, ALARM_SETTINGS, drawAlarmSettings(random)),
  },
  sleepNowStarted: {
    probability: 0.1,
    write(database, { random, timeline }) {
      const durationMs = random.drawItem([20, 105, 285, 375, 465]) * MINUTE_MS;
      openSleepLog(database, timeline.now);
      addExtraAlarm(database, {
        kind: "sleepNow",
        ringAt: floorToMinute(timeline.now) + durationMs,
      });
    },
  },
  sleepNowCancelled: {
    probability: 0.02,
    write: (database) => removeExtraAlarm(database, "sleepNow"),
  },
  testAlarmStarted: {
    probability: 0.02,
    write: (database, { timeline }) =>
      addExtraAlarm(database, {
        kind: "test",
        ringAt: timeline.now + MINUTE_MS,
      }),
  },
};

/** Opens the app without an alarm having asked for it. */
export async function visitApp(world: World): Promise<void> {
  const { phone, random, recorder, timeline } = world;
  if (
    timeline.elapsedMs <
    Math.max(world.noVisitsUntilMs, world.unattendedUntilMs)
  )
    return;
  recorder.countEvent("user", "appVisited");
  await openAppAndWait(world);
  await respondToToday(world);
  for (const [name, edit] of Object.entries(EDITS))
    if (random.drawBoolean(edit.probability)) await saveEdit(world, name, edit);
  await timeline.waitFor(random.drawDuration(SECOND_MS, 5 * MINUTE_MS));
  phone.closeApp();
}

async function openAppAndWait({ phone, timeline }: World): Promise<void> {
  phone.openApp();
  await timeline.waitFor(APP_READY_DELAY_MS + SECOND_MS);
}

async function respondToToday(world: World): Promise<void> {
  const { phone, random, timeline } = world;
  const { process } = phone;
  if (!phone.isAppReady || !process?.state || phone.getShownWake()) return;
  const { timedOutWake, upcomingWakes } = process.state;
  const nextWake = upcomingWakes.find(({ kind }) => kind !== "test");
  if (timedOutWake)
    process.engine.dispatchAction(timedOutWake.wake.id, {
      type: "noticeDismissed",
    });
  else if (
    nextWake &&
    nextWake.dueAt - timeline.now <= ALREADY_UP_WINDOW_MS &&
    random.drawBoolean(0.5)
  )
    await performAction(world, nextWake, { type: "upEarly" });
  await timeline.waitFor(SECOND_MS);
}

async function saveEdit(world: World, name: string, edit: Edit): Promise<void> {
  const { phone, random, recorder, timeline } = world;
  const database = phone.process?.database;
  if (!phone.isAppReady || !database) return;
  recorder.countEvent("user", name);
  if (random.drawBoolean(0.1)) scheduleRandomCrash(world);
  try {
    database.runInTransaction(() => edit.write(database, world));
  } catch (error) {
    logError(name, error);
  }
  await timeline.waitFor(0);
  // A user who sees the app crash while saving opens it again.
  while (!phone.isAppReady) await openAppAndWait(world);
}
