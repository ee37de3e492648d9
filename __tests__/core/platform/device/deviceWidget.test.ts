import {
  AppRegistry,
  NativeModules,
  Platform,
  TurboModuleRegistry,
} from "react-native";

// The real library runs, down to its native module.
const androidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
const widgetRefresh = { scheduleRefresh: jest.fn(), cancelRefresh: jest.fn() };
NativeModules.AndroidWidget = androidWidget;
jest.replaceProperty(Platform, "OS", "android");
const getOriginalModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, "get")
  .mockImplementation((name) =>
    name === "NativeWidgetRefresh" ? widgetRefresh : getOriginalModule(name),
  );
const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation();
const {
  deviceWidget,
} = require("../../../../src/core/platform/device/deviceWidget");
const {
  createWidgetRenderer,
} = require("../../../../src/features/widget/createWidgetRenderer");

const ITEMS = [
  { icon: "mosque", category: "prayer", title: "Asr", time: "15:02" },
];
const ALARM = { day: "Today", digits: "7:30", period: "AM", title: "Alarm" };
const MESSAGE = { icon: "alarm-off", title: "No alarm", isWarning: false };

function placeWidgets(widthByName: Record<string, number>) {
  androidWidget.getWidgetInfo.mockImplementation(async (name) =>
    name in widthByName
      ? [{ widgetId: 1, width: widthByName[name], height: 180 }]
      : [],
  );
}

afterEach(() => jest.clearAllMocks());

test.each([
  ["en", { headline: ALARM, items: ITEMS }, "15:02"],
  ["ar", { headline: ALARM, items: ITEMS }, "7:30"],
  ["ar", { headline: MESSAGE, items: [] }, "No alarm"],
])(
  "the library converts the %s view for both providers",
  async (language, content, expectedText) => {
    placeWidgets({ PlanWidgetSmall: 160, PlanWidgetWide: 340 });

    await deviceWidget.drawWidgets(
      createWidgetRenderer(content, { language, themeMode: "system" }),
      5000,
    );

    const { calls } = androidWidget.drawWidgetById.mock;
    expect(calls.map(([, name]) => name)).toEqual([
      "PlanWidgetSmall",
      "PlanWidgetWide",
    ]);
    for (const [{ dark }] of calls)
      expect(JSON.stringify(dark)).toContain(expectedText);
    expect(widgetRefresh.scheduleRefresh).toHaveBeenCalledWith(5000);
  },
);

test.each([
  ["WIDGET_UPDATE", { PlanWidgetSmall: 160 }, 1, 0],
  ["WIDGET_DELETED", { PlanWidgetSmall: 160 }, 0, 0],
  ["WIDGET_DELETED", {}, 0, 1],
])(
  "%s with %j updates %i times and cancels %i refreshes",
  async (widgetAction, widthByName, updateCount, cancelCount) => {
    const update = jest.fn();
    placeWidgets(widthByName);
    deviceWidget.registerBackgroundTask(update);
    const [, getTask] = registerHeadlessTask.mock.lastCall!;

    await getTask()({ widgetAction });

    expect(update).toHaveBeenCalledTimes(updateCount);
    expect(widgetRefresh.cancelRefresh).toHaveBeenCalledTimes(cancelCount);
  },
);
