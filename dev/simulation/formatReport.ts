import type { CounterGroup, Violation } from "./Recorder";
import { type PhoneResult, PLATFORMS } from "./simulatePhone";

const NAME_WIDTH = 52;
const COUNT_WIDTH = 15;

const TITLE_BY_GROUP: Record<CounterGroup, string> = {
  totals: "Totals",
  wakes: "Due wakes",
  user: "User actions",
  faults: "Faults",
  faultsDuringWake: "Faults during a wake",
  crashPoints: "Crashes, by the service call that they replaced",
  invariants: "Invariant checks",
  preventedRings: "First rings that the OS prevented or delayed",
  interruptedRings: "Started wakes that the OS interrupted",
  extraRings: "Rings that iOS played outside their 60 minutes",
};

export function formatReport(results: PhoneResult[]): string {
  const groups = Object.keys(TITLE_BY_GROUP) as CounterGroup[];
  const violations = results.filter(({ violation }) => violation);
  return [
    ...groups.map((group) => formatGroup(results, group)),
    `Violations: ${violations.length} in ${results.length} phones`,
  ].join("\n\n");
}

export function sumCounts(
  results: PhoneResult[],
  group: CounterGroup,
  name: string,
): number {
  return results.reduce(
    (sum, { counters }) => sum + (counters[group]?.[name] ?? 0),
    0,
  );
}

function formatGroup(results: PhoneResult[], group: CounterGroup): string {
  const names = new Set(
    results.flatMap(({ counters }) => Object.keys(counters[group] ?? {})),
  );
  const resultsByPlatform = PLATFORMS.map((platform) =>
    results.filter((result) => result.platform === platform),
  );
  const rows = [...names].sort().map((name) =>
    formatRow(
      `  ${name}`,
      resultsByPlatform.map((platformResults) =>
        sumCounts(platformResults, group, name).toLocaleString("en"),
      ),
    ),
  );
  return [formatRow(TITLE_BY_GROUP[group], PLATFORMS), ...rows].join("\n");
}

function formatRow(name: string, cells: string[]): string {
  return (
    name.padEnd(NAME_WIDTH) +
    cells.map((cell) => cell.padStart(COUNT_WIDTH)).join("")
  );
}

export function formatViolation(
  { invariant, message }: Violation,
  { platform, seed, phoneIndex, nightCount }: PhoneResult,
): string {
  return `Violation of ${invariant} on ${platform}: ${message}
  npm run simulate -- --seed ${seed} --night-count ${nightCount} --trace-phone ${phoneIndex}`;
}
