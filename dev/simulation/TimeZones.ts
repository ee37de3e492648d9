/**
 * The OS's time zone and the one that Hermes has cached. Node has only one,
 * which is the runtime's except inside `runInZone`.
 */
export class TimeZones {
  systemZone: string;
  private readonly setNodeZone: (zone: string) => void;
  private staleZone: string | null = null;
  private overrideZone: string | null = null;
  private nodeZone: string | null = null;

  constructor(systemZone: string, setNodeZone: (zone: string) => void) {
    this.systemZone = systemZone;
    this.setNodeZone = setNodeZone;
    this.applyZone();
  }

  changeSystemZone(zone: string, leavesRuntimeStale: boolean): void {
    this.staleZone = leavesRuntimeStale
      ? (this.staleZone ?? this.systemZone)
      : null;
    this.systemZone = zone;
    this.applyZone();
  }

  resetRuntimeZone(): void {
    this.staleZone = null;
    this.applyZone();
  }

  runInSystemZone<Result>(operation: () => Result): Result {
    return this.runInZone(this.systemZone, operation);
  }

  runInZone<Result>(zone: string, operation: () => Result): Result {
    const previousZone = this.overrideZone;
    this.overrideZone = zone;
    this.applyZone();
    try {
      return operation();
    } finally {
      this.overrideZone = previousZone;
      this.applyZone();
    }
  }

  private applyZone(): void {
    const zone = this.overrideZone ?? this.staleZone ?? this.systemZone;
    if (zone !== this.nodeZone) this.setNodeZone(zone);
    this.nodeZone = zone;
  }
}
