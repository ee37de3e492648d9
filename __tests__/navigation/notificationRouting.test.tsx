import { act, render, screen } from "@testing-library/react-native";

import { setAlarmMode } from "../../dev/alarms/setAlarmMode";
import {
  createFakeServices,
  type FakeServices,
} from "../../dev/createFakeServices";
import { prepareDevice } from "../../dev/prepareDevice";
import { seedPrayer } from "../../dev/sampleData/seedPrayer";
import { App } from "../../src/app/App";
import { getAppStore } from "../../src/app/getAppStore";
import { saveWorkout } from "../../src/core/database/repositories/workoutRepository";
import type { AppNotification } from "../../src/models/notification";
import { navigationRef } from "../../src/navigation/navigationRef";
import { createTestDevice } from "../../test/createTestDevice";
import {
  flushUpdates,
  launchApp,
  openRoute,
  pressTestId,
} from "../../test/launchApp";
import { createMondayWorkout } from "../../test/planInputs";
import { startFocusTimer } from "../../test/startFocusTimer";
import { launchRingingApp, solveProblem } from "../../test/wakeSteps";

const TRANSITION_MS = 60;

async function pressNotification(
  { notifications }: FakeServices,
  notification: AppNotification,
) {
  await notifications.showNotification(notification);
  await act(() => notifications.pressNotification(notification.id));
  await flushUpdates(TRANSITION_MS);
}

function findPending({ notifications }: FakeServices, idPrefix: string) {
  return notifications.state
    .get()
    .pending.find(({ id }) => id.startsWith(idPrefix))!;
}

function createNotification(destination: string) {
  return {
    id: destination,
    data: { destination },
  } as unknown as AppNotification;
}

test.each([
  ["reminder:asr", { name: "Prayer" }],
  [
    "reminder:maghrib",
    {
      name: "MealDetail",
      params: { date: "2027-02-18", itemId: "iftar-2027-02-18" },
    },
  ],
  ["reminder:gym", { name: "Gym", params: { weekday: 4 } }],
  ["reminder:water", { name: "Meals", params: { section: "today" } }],
  ["reminder:weighIn", { name: "Meals", params: { section: "weight" } }],
  ["reminder:bed", { name: "Sleep" }],
  ["reminder:focus", { name: "Focus" }],
  ["missed:", { name: "AlarmCheck" }],
  ["openApp", { name: "Today" }],
])("%s opens %j", async (idPrefix, expectedRoute) => {
  const { services } = await launchApp({
    time: "2027-02-18T12:35",
    seed(database, fakeServices) {
      setAlarmMode(fakeServices, "alarmKit");
      seedPrayer(database);
      saveWorkout(database, createMondayWorkout("21:00", { weekday: 4 }));
      startFocusTimer(database, fakeServices);
    },
  });
  await openRoute("About");

  await pressNotification(services, findPending(services, idPrefix));

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
  expect(
    navigationRef.getRootState().routes.filter(({ name }) => name === "Tabs"),
  ).toHaveLength(1);
});

test("a press that precedes the root opens its screen above the tabs", async () => {
  const services = createFakeServices(await createTestDevice());
  await prepareDevice(services, {});
  services.notifications.registerBackgroundTask(() => getAppStore(services));
  await pressNotification(services, createNotification("prayer"));

  render(<App services={services} />);
  await flushUpdates();
  await flushUpdates(TRANSITION_MS);

  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
    "Tabs",
    "Prayer",
  ]);
});

test.each([
  ["prayer", "Welcome"],
  ["buddy", "Buddy"],
])(
  "during onboarding, the destination %s shows %s",
  async (destination, expectedRoute) => {
    const { services } = await launchApp({ user: "new" });

    await pressNotification(services, createNotification(destination));

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRoute);
  },
);

test("a press during an alarm waits until the alarm screen closes", async () => {
  const { services } = await launchRingingApp();

  await pressNotification(services, createNotification("prayer"));
  expect(navigationRef.getCurrentRoute()?.name).toBe("Today");

  await solveProblem();
  await pressTestId("awake-button");
  await pressTestId("wake-close");
  expect(screen.getByTestId("prayer-screen")).toBeOnTheScreen();
});
