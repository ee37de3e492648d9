import { screen } from "@testing-library/react-native";

import type { DeviceSetup } from "../../../dev/prepareDevice";
import { seedSampleData } from "../../../dev/sampleData/seedSampleData";
import { seedNurseSchedule } from "../../../dev/sampleData/seedSchedule";
import { saveProfile } from "../../../src/core/database/repositories/profileRepository";
import { HttpVisionService } from "../../../src/core/vision/HttpVisionService";
import { openRoute, pressTestId } from "../../../test/launchApp";
import { closeLoopback } from "../../../test/loopback";
import { launchSubscriberApp, runFirstScan } from "../../../test/scanSteps";
import {
  formatCompletion,
  startVisionEndpoint,
} from "../../../test/visionLoopback";

const REPLY = formatCompletion({
  equipment: ["barbell"],
  dishes: [{ name: "Kabsa", kcal: 900, protein: 45, reason: "Filling." }],
});
const WAIT_OPTIONS = { timeout: 30_000 };

/** Runs both scans on the real adapter, stores their results and opens the report. */
async function runPremiumSession(
  endpointUrl: string,
  { seed, time }: DeviceSetup,
) {
  await launchSubscriberApp({
    time,
    seed(database, services) {
      seed?.(database, services);
      Object.assign(services, {
        vision: new HttpVisionService({
          endpointUrl,
          model: "vision",
          clock: services.clock,
        }),
      });
    },
  });
  await openRoute("MenuScan");
  await runFirstScan();
  await screen.findByTestId("menu-findings-screen", {}, WAIT_OPTIONS);
  await pressTestId("scanned-dish-0-log");

  await openRoute("EquipmentScan");
  await pressTestId("take-photo");
  await pressTestId("start-scan");
  await screen.findByTestId("equipment-findings-screen", {}, WAIT_OPTIONS);
  await pressTestId("confirm-equipment");

  await openRoute("WeeklyReport");
  screen.unmount();
}

afterEach(closeLoopback);

test("users with different health data and schedules send identical requests", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  const { endpointUrl, requests } = await startVisionEndpoint((response) =>
    response.end(REPLY),
  );

  await runPremiumSession(endpointUrl, {
    seed: (database) =>
      seedSampleData(database, {
        startDate: "2027-01-01",
        endDate: "2027-01-11",
      }),
  });
  await runPremiumSession(endpointUrl, {
    time: "2027-01-20T21:00",
    seed(database) {
      saveProfile(database, {
        sex: "f",
        birthDate: "1971-03-09",
        heightCm: 163,
        weightKg: 91.4,
        activity: 1.2,
        goal: "lose",
      });
      seedNurseSchedule(database);
    },
  });

  expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual(
    Array(4).fill(endpointUrl),
  );
  expect(requests).toHaveLength(4);
  expect(requests.slice(2)).toEqual(requests.slice(0, 2));
  for (const { headers } of requests) {
    expect(headers).not.toHaveProperty("authorization");
    expect(headers).not.toHaveProperty("cookie");
  }
});
