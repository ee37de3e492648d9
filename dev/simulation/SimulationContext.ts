import type { Random } from "./Random";
import type { Recorder } from "./Recorder";
import type { Timeline } from "./Timeline";
import type { TimeZones } from "./TimeZones";

/** What every part of one phone's simulation shares. */
export interface SimulationContext {
  random: Random;
  recorder: Recorder;
  timeline: Timeline;
  zones: TimeZones;
}
