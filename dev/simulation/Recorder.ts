export type Invariant =
  | "dueWakeRings"
  | "backupIsRegistered"
  | "ringReturnsOnTime"
  | "checkSounds"
  | "noRingAfterConfirmation"
  | "noUnplannedRing"
  | "ringShowsChallenge"
  | "solvingStopsRing"
  | "missIsLoggedOnce"
  | "noFalseMiss"
  | "readyIsTrue"
  | "deniedPermissionIsNamed"
  | "unrungWakeIsReported"
  | "listEndIsAnnounced"
  | "noUnexpectedError";

export type CounterGroup =
  | "totals"
  | "wakes"
  | "user"
  | "faults"
  | "faultsDuringWake"
  | "crashPoints"
  | "invariants"
  | "preventedRings"
  | "interruptedRings"
  | "extraRings";

export type Counters = Partial<Record<CounterGroup, Record<string, number>>>;

export interface Violation {
  invariant: Invariant;
  message: string;
}

/** Collects one phone's counters and its first violation. */
export class Recorder {
  readonly counters: Counters = {};
  readonly trace?: (message: string) => void;
  violation: Violation | null = null;

  constructor(trace?: (message: string) => void) {
    this.trace = trace;
  }

  countEvent(group: CounterGroup, name: string, increment = 1): void {
    const countByName = (this.counters[group] ??= {});
    countByName[name] = (countByName[name] ?? 0) + increment;
    if (group !== "invariants") this.trace?.(`${group}: ${name}`);
  }

  assertInvariant(
    invariant: Invariant,
    isSatisfied: boolean,
    message: string,
  ): void {
    this.countEvent("invariants", invariant);
    if (!isSatisfied) this.reportViolation(invariant, message);
  }

  reportViolation(invariant: Invariant, message: string): void {
    this.violation ??= { invariant, message };
  }
}
