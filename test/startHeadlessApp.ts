import { createFakeServices } from "../dev/createFakeServices";
import { type DeviceSetup, prepareDevice } from "../dev/prepareDevice";
import { getAppStore } from "../src/app/getAppStore";
import { databaseAtom } from "../src/atoms/database";
import type { Database } from "../src/core/database/Database";
import { createTestDevice } from "./createTestDevice";

/** Starts the store with no root, as a background task does. */
export async function startHeadlessApp(setup: DeviceSetup = {}) {
  const device = await createTestDevice(setup.time);
  function createProcess() {
    const nextServices = createFakeServices(device);
    nextServices.notifications.registerBackgroundTask(() =>
      getAppStore(nextServices),
    );
    return nextServices;
  }
  const services = createProcess();
  await prepareDevice(services, setup);
  const store = await getAppStore(services);
  await services.clock.advanceBy(0);
  return {
    services,
    store,
    createProcess,
    async writeDatabase(write: (database: Database) => unknown) {
      write(store.get(databaseAtom));
      await services.clock.advanceBy(0);
    },
  };
}
