import type { DeviceSetup } from "../dev/prepareDevice";
import { seedPremium } from "../dev/sampleData/seedPremium";
import { launchApp, pressTestId } from "./launchApp";

export function launchSubscriberApp({ seed, ...setup }: DeviceSetup = {}) {
  return launchApp({
    ...setup,
    seed(database, services) {
      seedPremium(database, services);
      return seed?.(database, services);
    },
  });
}

/** Picks from the library, starts the analysis and grants the upload consent. */
export async function runFirstScan() {
  await pressTestId("choose-photo");
  await pressTestId("start-scan");
  await pressTestId("confirm-button");
}
