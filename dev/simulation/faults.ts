import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../../src/domain/time/units";
import { MAX_TIME_CHANGE_MS } from "./oracle/ExpectedWakes";
import { TIME_ZONES } from "./user/randomUser";
import type { World } from "./World";

interface Fault {
  /** Per night. */
  probability: number;
  isAndroidOnly?: boolean;
  inject(world: World): void;
}

export const FAULTS: Record<string, Fault> = {
  processKill: { probability: 0.4, inject: ({ phone }) => phone.killProcess() },
  scheduledCrash: { probability: 0.2, inject: scheduleRandomCrash },
  rebootWithoutUnlock: {
    probability: 0.05,
    inject: (world) =>
      restartPhone(world, world.random.drawInteger(20, 90) * SECOND_MS),
  },
  phoneOff: {
    probability: 0.015,
    inject: (world) =>
      restartPhone(world, world.random.drawDuration(5 * MINUTE_MS, 2 * DAY_MS)),
  },
  appUpdate: { probability: 0.03, inject: updateApp },
  doze: {
    probability: 0.5,
    isAndroidOnly: true,
    inject: ({ phone }) => (phone.isDozing = !phone.isAppOpen),
  },
  forceStop: {
    probability: 0.015,
    isAndroidOnly: true,
    inject: ({ phone }) => phone.setRunState("forceStopped"),
  },
  clockChange: { probability: 0.03, inject: changeClock },
  timeZoneChange: {
    probability: 0.03,
    inject: ({ random, settings, zones }) =>
      settings.changeTimeZone(
        random.drawItem(TIME_ZONES.filter((zone) => zone !== zones.systemZone)),
        random.drawBoolean(0.8),
      ),
  },
  permissionRevoked: { probability: 0.03, inject: revokePermission },
  failedDatabaseWrites: { probability: 0.04, inject: failDatabaseWrites },
  weeksWithoutVisit: {
    probability: 0.004,
    inject: (world) => (world.noVisitsUntilMs = drawAbsenceEnd(world)),
  },
  weeksUnattended: {
    probability: 0.002,
    inject: (world) => (world.unattendedUntilMs = drawAbsenceEnd(world)),
  },
};

/** Most synchronizations make about 10 service calls, and the first of a process up to 80. */
export function scheduleRandomCrash({ phone, random }: World): void {
  phone.scheduleCrash(random.drawInteger(0, random.drawItem([4, 12, 30, 80])));
}

async function restartPhone(
  { phone, random, timeline }: World,
  offDurationMs: number,
): Promise<void> {
  // The stopped state survives a reboot, and withholds the boot broadcast.
  const bootState =
    phone.runState === "forceStopped" ? "forceStopped" : "locked";
  phone.setRunState("off");
  await timeline.waitFor(offDurationMs);
  phone.setRunState(bootState);
  await timeline.waitFor(random.drawDuration(MINUTE_MS, DAY_MS));
  if (phone.runState === "locked") phone.setRunState("running");
}

function updateApp({ phone, zones }: World): void {
  phone.killProcess();
  if (phone.platform === "android")
    zones.runInSystemZone(() => phone.os.alarms.sendBroadcast());
}

async function changeClock({
  random,
  recorder,
  settings,
  timeline,
}: World): Promise<void> {
  const offsetMs =
    random.drawItem([-1, 1]) *
    random.drawDuration(10 * SECOND_MS, MAX_TIME_CHANGE_MS);
  settings.shiftClock(offsetMs);
  if (random.drawBoolean(0.5)) return;
  await timeline.waitFor(random.drawDuration(MINUTE_MS, 12 * HOUR_MS));
  recorder.countEvent("faults", "clockCorrection");
  settings.shiftClock(-offsetMs);
}

async function revokePermission({
  random,
  recorder,
  settings,
  timeline,
}: World): Promise<void> {
  const permission = random.drawItem(settings.listPermissions());
  settings.setPermission(permission, "denied");
  await timeline.waitFor(random.drawDuration(MINUTE_MS, 4 * DAY_MS));
  recorder.countEvent("faults", "permissionGranted");
  settings.setPermission(permission, "granted");
}

async function failDatabaseWrites({
  phone,
  random,
  timeline,
}: World): Promise<void> {
  phone.os.sqlite.failsWrites = true;
  await timeline.waitFor(random.drawDuration(MINUTE_MS, 3 * DAY_MS));
  phone.os.sqlite.failsWrites = false;
}

function drawAbsenceEnd({ random, timeline }: World): number {
  return timeline.elapsedMs + random.drawInteger(14, 42) * DAY_MS;
}
