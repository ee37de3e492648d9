import fc from "fast-check";

import { decodeBackup } from "../src/core/transfer/decodeBackup";
import { InvalidBackupError } from "../src/core/transfer/InvalidBackupError";
import { BACKUP_DATE } from "./backups";

const NUMBERS = [
  -1e15,
  -2e12,
  -90,
  -1,
  0,
  0.5,
  1,
  2,
  6,
  12,
  20,
  90,
  180,
  240,
  300,
  960,
  4000,
  100_000,
  2 ** 31 - 1,
  2 ** 40,
  7e12,
  1e308,
];
const DATES = [
  "0000-01-01",
  "1900-01-01",
  "2023-01-11",
  "2027-01-10",
  BACKUP_DATE,
  "2027-01-12",
  "2027-02-30",
  "2029-01-31",
  "2199-12-31",
];
const TIMES = ["00:00", "03:00", "17:01", "23:59", "24:00", "٠٧:٣٠"];
const STRINGS = [
  "",
  "ZZ",
  "constructor",
  "__proto__",
  "lunch",
  "iftar",
  "wake",
  "x".repeat(200),
  "x".repeat(5000),
];
const ALL_VALUES = [
  undefined,
  null,
  true,
  false,
  [],
  {},
  [null],
  ...NUMBERS,
  ...DATES,
  ...TIMES,
  ...STRINGS,
];

/** Null if the file is accepted. Any error other than `InvalidBackupError` propagates. */
export function findDefect(text: string) {
  try {
    decodeBackup(text, BACKUP_DATE);
    return null;
  } catch (error) {
    if (!(error instanceof InvalidBackupError)) throw error;
    return { defect: error.defect, path: error.path };
  }
}

/** `path` is dotted, e.g. `tables.leaves.0.endDate`. An undefined `value` removes the key. */
export function replaceValue(text: string, path: string, value: unknown) {
  const root = JSON.parse(text);
  const keys = path.split(".");
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], root);
  parent[keys.at(-1)!] = value;
  return JSON.stringify(root);
}

/** Seeded. Half of the values have the type of the one that they replace, so that many are accepted. */
export function generateMutations(
  text: string,
  mutationCount: number,
  seed = 7,
) {
  const mutationArbitrary = fc
    .constantFrom(...listNodes(JSON.parse(text)))
    .chain(([path, value]) =>
      fc.record({
        path: fc.constant(path),
        value: fc.oneof(
          fc.constantFrom<unknown[]>(...listSimilarValues(value)),
          fc.constantFrom<unknown[]>(...ALL_VALUES),
        ),
      }),
    );
  return fc.sample(fc.noBias(mutationArbitrary), {
    seed,
    numRuns: mutationCount,
  });
}

function listNodes(node: unknown, prefix = ""): [string, unknown][] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, value]): [string, unknown][] => [
    [prefix + key, value],
    ...listNodes(value, `${prefix}${key}.`),
  ]);
}

function listSimilarValues(value: unknown): unknown[] {
  if (typeof value === "number") return NUMBERS;
  if (typeof value === "boolean") return [!value];
  if (typeof value !== "string") return [null, [], 1, ...TIMES];
  if (/^\d{4}-/.test(value)) return DATES;
  return /^\d\d:/.test(value) ? TIMES : STRINGS;
}
