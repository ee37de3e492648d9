import type { Oracle } from "./oracle/Oracle";
import type { SimulatedPhone } from "./phone/SimulatedPhone";
import type { SystemSettings } from "./phone/SystemSettings";
import type { SimulationContext } from "./SimulationContext";

/** What the simulated user and the faults act on. */
export interface World extends SimulationContext {
  phone: SimulatedPhone;
  settings: SystemSettings;
  oracle: Oracle;
  /** Until this elapsed time the user opens the app only to stop an alarm. */
  noVisitsUntilMs: number;
  /** Until this elapsed time nobody touches the phone. */
  unattendedUntilMs: number;
}
