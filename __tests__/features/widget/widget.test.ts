import type { ReactElement } from "react";
import { FlexWidget, TextWidget } from "react-native-android-widget";

import { createFakeServices } from "../../../dev/createFakeServices";
import { type DeviceSetup, prepareDevice } from "../../../dev/prepareDevice";
import { seedPrayer } from "../../../dev/sampleData/seedPrayer";
import { getAppStore } from "../../../src/app/getAppStore";
import { registerWidget } from "../../../src/app/registerWidget";
import { databaseAtom } from "../../../src/atoms/database";
import { updatePreferencesAtom } from "../../../src/atoms/preferences";
import { darkColors, lightColors } from "../../../src/components/theme/tokens";
import { addLateness } from "../../../src/core/database/repositories/planRepository";
import { saveSchedule } from "../../../src/core/database/repositories/scheduleRepository";
import { addWater } from "../../../src/core/database/repositories/waterRepository";
import { EMPTY_SCHEDULE } from "../../../src/domain/schedule/defaults";
import { createTestDevice } from "../../../test/createTestDevice";
import { silenceWarnings } from "../../../test/silenceConsole";
import { parseTime } from "../../../test/time";

const SMALL_BOUNDS = { width: 110, height: 110 };
const WIDE_BOUNDS = { width: 340, height: 180 };

afterEach(() => jest.restoreAllMocks());

/** Lists the texts top to bottom and left to right, without the icons. */
function listTexts(node: any): string[] {
  if (!node) return [];
  if (Array.isArray(node)) return node.flatMap(listTexts);
  const { type, props } = node;
  if (type === TextWidget)
    return props.style.fontFamily === "MaterialDesignIcons" ? [] : [props.text];
  return listTexts(type === FlexWidget ? props.children : type(props));
}

function getRootProps({ type, props }: ReactElement<any, any>) {
  return type(props).props;
}

async function startWidget(
  setup: DeviceSetup = {},
  bounds: typeof SMALL_BOUNDS | null = SMALL_BOUNDS,
) {
  const services = createFakeServices(await createTestDevice(setup.time));
  await prepareDevice(services, { seed: seedPrayer, ...setup });
  registerWidget(services);
  if (bounds) await services.widget.placeWidget(bounds);
  const store = await getAppStore(services);
  await services.clock.advanceBy(0);
  return {
    services,
    store,
    database: store.get(databaseAtom),
    async readTexts() {
      await services.clock.advanceBy(0);
      return listTexts(services.widget.drawings.at(-1)?.light).join(" | ");
    },
  };
}

test.each([
  [SMALL_BOUNDS, /^Tomorrow \| 07:30 \| Lunch \| 13:00 \| Asr \| 15:0\d$/],
  [
    WIDE_BOUNDS,
    /^Tomorrow \| 07:30 \| Wake-up alarm \| Lunch \| 13:00 \| Asr \| 15:0\d$/,
  ],
])(
  "at %j it shows the next alarm, item and prayer",
  async (bounds, expected) => {
    const { readTexts } = await startWidget({}, bounds);

    expect(await readTexts()).toMatch(expected);
  },
);

test("opens the app and has a label for screen readers", async () => {
  const { services } = await startWidget({ seed: undefined });

  expect(getRootProps(services.widget.drawings[0].light)).toMatchObject({
    clickAction: "OPEN_APP",
    accessibilityLabel:
      "Wake-up alarm Tomorrow 07:30, Lunch 13:00, Snack 16:00",
  });
});

test.each([
  ["system", lightColors.surface, darkColors.surface],
  ["light", lightColors.surface, null],
  ["dark", darkColors.surface, null],
] as const)("follows the %s theme", async (themeMode, ...expected) => {
  const { services } = await startWidget({ themeMode });
  const { light, dark } = services.widget.drawings[0];

  expect(
    [light, dark].map(
      (element) => element && getRootProps(element).style.backgroundColor,
    ),
  ).toEqual(expected);
});

test("is translated and mirrored in Arabic, with 12-hour times", async () => {
  const { readTexts, services, store } = await startWidget();
  services.system.state.update({ uses24HourClock: false });

  await store.set(updatePreferencesAtom, { language: "ar" });

  expect((await readTexts()).split(" | ").slice(0, 5)).toEqual([
    "غدًا",
    "ص",
    "7:30",
    "1:00\u00a0م",
    "الغداء",
  ]);
});

test.each([
  ["when an item passes", "2027-01-11T13:00", "Snack | 16:00"],
  ["at midnight", "2027-01-12T00:00", "Today | 07:30 | Wake up | 07:30 | Fajr"],
])("refreshes %s", async (_name, time, expectedText) => {
  const { readTexts, services } = await startWidget();
  await services.clock.advanceTo(parseTime(time));
  expect(await readTexts()).toContain(expectedText);
});

test("follows a meal that lateness moves", async () => {
  const { readTexts, database } = await startWidget({ seed: undefined });
  addLateness(database, "2027-01-11", 30);
  expect(await readTexts()).toContain("Lunch | 13:30");
});

test("reports that the last alarm was turned off", async () => {
  const { readTexts, database } = await startWidget({ seed: undefined });
  saveSchedule(database, { ...EMPTY_SCHEDULE, isDayOffAlarmOn: false });
  expect(await readTexts()).toContain("No alarm is set");
});

test("shows nothing of the user's once the profile is deleted", async () => {
  const { readTexts, database } = await startWidget();

  database.deleteRows("profile", "1");

  expect(await readTexts()).toBe("Tap to plan your day");
});

test("replaces the alarm with a warning once the OS no longer holds it", async () => {
  const { readTexts, services } = await startWidget();
  services.alarms.setCondition("exactAlarms", "denied");

  await services.clock.advanceTo(parseTime("2027-01-11T13:00"));

  expect(await readTexts()).toMatch(/^Your alarm may not ring \| Snack/);
});

test("reports an unreadable database", async () => {
  silenceWarnings();
  const { readTexts } = await startWidget({
    seed: (_database, { sqlite }) =>
      jest.spyOn(sqlite, "openConnection").mockImplementation(() => {
        throw new Error("SQLITE_CORRUPT");
      }),
  });

  expect(await readTexts()).toBe("Couldn’t load your plan. Tap for help.");
});

test("draws unchanged content again only when the OS requests it", async () => {
  const { readTexts, services, database } = await startWidget();
  const drawingCount = services.widget.drawings.length;

  addWater(database, "2027-01-11", 250);
  await readTexts();
  expect(services.widget.drawings).toHaveLength(drawingCount);

  await services.widget.placeWidget(WIDE_BOUNDS);
  expect(await readTexts()).toContain("Wake-up alarm");
});

test("reads nothing when no widget is placed", async () => {
  const { readTexts, database } = await startWidget({}, null);
  addWater(database, "2027-01-11", 250);
  const selectRows = jest.spyOn(database, "selectRows");

  expect(await readTexts()).toBe("");
  expect(selectRows).not.toHaveBeenCalled();
});
