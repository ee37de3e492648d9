import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../../src/domain/time/units";
import { FAULTS } from "./faults";
import { visitApp } from "./user/visits";
import type { World } from "./World";

const VISIT_PROBABILITY = 0.7;

/** Draws the visit and the faults of the next 24 hours. */
export function scheduleDay(world: World): void {
  const { oracle, phone, random, recorder, timeline } = world;
  recorder.countEvent("totals", "nights");
  if (hasOffsetTransition(world))
    recorder.countEvent("faults", "daylightSaving");
  if (random.drawBoolean(VISIT_PROBABILITY))
    timeline.startTimer(drawEventDelay(world), () => visitApp(world));

  for (const [name, fault] of Object.entries(FAULTS)) {
    if (fault.isAndroidOnly && phone.platform !== "android") continue;
    if (!random.drawBoolean(fault.probability)) continue;
    timeline.startTimer(drawEventDelay(world), () => {
      if (phone.runState === "off") return;
      recorder.countEvent("faults", name);
      if (oracle.activeWakes.size > 0)
        recorder.countEvent("faultsDuringWake", name);
      fault.inject(world);
    });
  }
}

/** Two thirds of the events fall shortly before or during a wake, where they matter most. */
function drawEventDelay({ oracle, random, timeline }: World): number {
  const uniformDelayMs = random.drawInteger(0, DAY_MS);
  const wakes = oracle
    .listUpcomingWakes()
    .filter(({ dueAt }) => dueAt < timeline.now + DAY_MS);
  if (wakes.length === 0) return uniformDelayMs;
  const wakeDelayMs = random.drawItem(wakes).dueAt - timeline.now;
  const delayMs = random.drawItem([
    uniformDelayMs,
    wakeDelayMs - random.drawDuration(10 * SECOND_MS, 6 * HOUR_MS),
    wakeDelayMs + random.drawDuration(2 * SECOND_MS, 15 * MINUTE_MS),
  ]);
  return delayMs > 0 ? delayMs : uniformDelayMs;
}

function hasOffsetTransition({ timeline, zones }: World): boolean {
  return zones.runInSystemZone(
    () =>
      new Date(timeline.now).getTimezoneOffset() !==
      new Date(timeline.now + DAY_MS).getTimezoneOffset(),
  );
}
