import { fork } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";

import { formatReport, formatViolation } from "./formatReport";
import type { PhoneResult, PhoneRun } from "./simulatePhone";

const NIGHT_COUNT_PER_PHONE = 50;
const PROGRESS_PHONE_COUNT = 100;
const USAGE = `Usage: npm run simulate -- [--night-count N] [--seed S] [--worker-count N] [--trace-phone INDEX]
  --trace-phone  runs only that phone, for all the nights, and prints each event`;

interface Options {
  runs: PhoneRun[];
  workerCount: number;
  isTraced: boolean;
}

function parseOptions(): Options {
  const { values } = parseArgs({
    options: {
      "night-count": { type: "string", default: "3000" },
      seed: { type: "string", default: "1" },
      "worker-count": { type: "string", default: "2" },
      "trace-phone": { type: "string" },
    },
  });

  function parseInteger(name: keyof typeof values, min: number): number {
    const text = values[name] ?? "";
    if (!/^\d{1,9}$/.test(text) || Number(text) < min)
      throw new Error(
        `--${name} must be an integer from ${min} to 999999999, got "${text}"`,
      );
    return Number(text);
  }

  const nightCount = parseInteger("night-count", 1);
  const seed = parseInteger("seed", 0);
  const isTraced = values["trace-phone"] !== undefined;
  const runs = isTraced
    ? [{ seed, phoneIndex: parseInteger("trace-phone", 0), nightCount }]
    : Array.from(
        { length: Math.ceil(nightCount / NIGHT_COUNT_PER_PHONE) },
        (_, phoneIndex) => ({
          seed,
          phoneIndex,
          nightCount: Math.min(
            NIGHT_COUNT_PER_PHONE,
            nightCount - phoneIndex * NIGHT_COUNT_PER_PHONE,
          ),
        }),
      );
  return {
    runs,
    workerCount: Math.min(parseInteger("worker-count", 1), runs.length),
    isTraced,
  };
}

async function simulatePhones({
  runs,
  workerCount,
  isTraced,
}: Options): Promise<PhoneResult[]> {
  const remainingRuns = runs.values();
  const results: PhoneResult[] = [];

  async function runWorker(): Promise<void> {
    const worker = fork(new URL("./worker.ts", import.meta.url));
    let phoneIndex: number;
    worker.on("exit", (exitCode) => {
      if (exitCode !== 0)
        throw new Error(
          `The worker of phone ${phoneIndex} exited with code ${exitCode}`,
        );
    });
    for (const run of remainingRuns) {
      phoneIndex = run.phoneIndex;
      worker.send({ run, isTraced });
      const [result] = (await once(worker, "message")) as [PhoneResult];
      if (result.violation)
        console.log(formatViolation(result.violation, result));
      results.push(result);
      if (results.length % PROGRESS_PHONE_COUNT === 0)
        console.error(`${results.length} of ${runs.length} phones done`);
    }
    worker.disconnect();
  }

  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return results.sort((first, second) => first.phoneIndex - second.phoneIndex);
}

let options: Options;
try {
  options = parseOptions();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exit(2);
}
const results = await simulatePhones(options);
console.log(formatReport(results));
process.exitCode = results.some(({ violation }) => violation) ? 1 : 0;
