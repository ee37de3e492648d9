import { existsSync } from "node:fs";

import type { Element } from "@xmldom/xmldom";

import { dependencies } from "../../package.json";
import { PROJECT_DIRECTORY } from "../../scripts/native/paths";
import { AndroidProject, listCaptures, subtractValues } from "./AndroidProject";
import { readProjectFile } from "./projectFiles";

const MANIFEST = "AndroidManifest.xml";

/** A permission is needed if its pattern occurs in the Kotlin, the manifest or the device adapters. */
const USAGE_PATTERN_BY_PERMISSION = {
  ACCESS_COARSE_LOCATION: /@react-native-community\/geolocation/,
  ACCESS_NETWORK_STATE: /ConnectivityManager/,
  CAMERA: /react-native-vision-camera/,
  FOREGROUND_SERVICE: /startForeground\(/,
  FOREGROUND_SERVICE_SPECIAL_USE: /Type="specialUse"/,
  FOREGROUND_SERVICE_SYSTEM_EXEMPTED: /Type="systemExempted"/,
  INTERNET: /OkHttpClient/,
  POST_NOTIFICATIONS: /\.notify\(/,
  RECEIVE_BOOT_COMPLETED: /action\.BOOT_COMPLETED/,
  SCHEDULE_EXACT_ALARM: /\.setAlarmClock\(/,
  USE_EXACT_ALARM: /\.setAlarmClock\(/,
  USE_FULL_SCREEN_INTENT: /\.setFullScreenIntent\(/,
  VIBRATE: /\.vibrate\(/,
  WAKE_LOCK: /\.newWakeLock\(/,
};
const DIRECT_BOOT_COMPONENTS = [
  ".alarm.AlarmEntryActivity",
  ".alarm.AlarmReceiver",
  ".alarm.RingService",
];
const RECONCILE_ACTIONS = [
  "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.LOCKED_BOOT_COMPLETED",
  "android.intent.action.MY_PACKAGE_REPLACED",
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
];
const LIBRARY_PERMISSIONS = Object.keys(dependencies)
  .map(
    (name) =>
      `${PROJECT_DIRECTORY}/node_modules/${name}/android/src/main/${MANIFEST}`,
  )
  .filter(existsSync)
  .flatMap((path) =>
    listCaptures(readProjectFile(path), /android\.permission\.(\w+)/g),
  );

const realProject = new AndroidProject();

function getName(element: Element): string {
  return String(element.getAttribute("android:name")).replace(
    "android.permission.",
    "",
  );
}

/** The app's own components, whose names are relative to its package. */
function listComponents(project: AndroidProject): Element[] {
  return project
    .listElements(MANIFEST, "*")
    .filter((element) => getName(element).startsWith("."));
}

function listComponentsWithFlag(
  project: AndroidProject,
  attribute: string,
): string[] {
  return listComponents(project)
    .filter((element) => element.getAttribute(attribute) === "true")
    .map(getName);
}

function findUnmatchedComponents(project: AndroidProject): string[] {
  const declaredNames = listComponents(project).map(getName);
  const classNames = project.listFiles(/\.kt$/).flatMap(({ text }) => {
    const [subpackage] = listCaptures(text, /^package app\.bukoor(.*)/gm);
    return listCaptures(
      text,
      /^class (\w+) :\s+\w*(?:Activity|Application|Provider|Receiver|Service)\(\)/gm,
    ).map((name) => `${subpackage}.${name}`);
  });
  return [
    ...subtractValues(declaredNames, classNames),
    ...subtractValues(classNames, declaredNames),
  ];
}

function findUnhandledActions(project: AndroidProject): string[] {
  const actions = listComponents(project)
    .filter((element) => getName(element) === ".alarm.AlarmReceiver")
    .flatMap((receiver) => [...receiver.getElementsByTagName("action")]);
  return subtractValues(RECONCILE_ACTIONS, actions.map(getName));
}

function comparePermissions(project: AndroidProject): {
  missing: string[];
  unused: string[];
} {
  const code = project.joinTexts(/\.kt$|Manifest\.xml$|\/platform\/device\//);
  const neededNames = Object.entries(USAGE_PATTERN_BY_PERMISSION)
    .filter(([, pattern]) => pattern.test(code))
    .map(([name]) => name);
  const elements = project.listElements(MANIFEST, "uses-permission");
  const mergedNames = subtractValues(
    [...new Set([...elements.map(getName), ...LIBRARY_PERMISSIONS])],
    elements
      .filter((element) => element.getAttribute("tools:node") === "remove")
      .map(getName),
  );
  return {
    missing: subtractValues(neededNames, mergedNames),
    unused: subtractValues(mergedNames, neededNames),
  };
}

describe("components", () => {
  test("are the same in the manifest and in Kotlin", () => {
    expect(findUnmatchedComponents(realProject)).toEqual([]);
  });

  test("the check detects a missing class and an undeclared one", () => {
    const project = realProject.replaceText(
      MANIFEST,
      ".alarm.RingService",
      ".RingService",
    );
    expect(findUnmatchedComponents(project)).toEqual([
      ".RingService",
      ".alarm.RingService",
    ]);
  });
});

describe.each([
  ["android:directBootAware", DIRECT_BOOT_COMPONENTS],
  ["android:exported", [".MainActivity"]],
  [
    "android:showWhenLocked",
    [".alarm.AlarmEntryActivity", ".alarm.AlarmReactActivity"],
  ],
])("%s", (attribute, expectedNames) => {
  test(`is set on exactly ${expectedNames.join(", ")}`, () => {
    expect(listComponentsWithFlag(realProject, attribute)).toEqual(
      expectedNames,
    );
  });

  test("the check detects its removal", () => {
    const project = realProject.replaceText(
      MANIFEST,
      `${attribute}="true"`,
      "",
    );
    expect(listComponentsWithFlag(project, attribute)).toEqual(
      expectedNames.slice(1),
    );
  });
});

describe("the alarm receiver", () => {
  test("handles every broadcast that invalidates registered alarms", () => {
    expect(findUnhandledActions(realProject)).toEqual([]);
  });

  test("the check detects a misspelt action", () => {
    const project = realProject.replaceText(
      MANIFEST,
      "TIME_SET",
      "TIME_CHANGED",
    );
    expect(findUnhandledActions(project)).toEqual([
      "android.intent.action.TIME_SET",
    ]);
  });
});

describe("permissions", () => {
  test("are exactly those that the code needs", () => {
    expect(comparePermissions(realProject)).toEqual({
      missing: [],
      unused: [],
    });
  });

  test("the check detects a missing permission and an unused one", () => {
    const project = realProject.replaceText(
      MANIFEST,
      "COARSE_LOCATION",
      "FINE_LOCATION",
    );
    expect(comparePermissions(project)).toEqual({
      missing: ["ACCESS_COARSE_LOCATION"],
      unused: ["ACCESS_FINE_LOCATION"],
    });
  });

  test("the check detects a permission that a library merges in", () => {
    const project = realProject.replaceText(
      MANIFEST,
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
    );
    expect(comparePermissions(project).unused).toEqual(["USE_BIOMETRIC"]);
  });
});

describe("backup and device transfer", () => {
  test("are disabled in the manifest", () => {
    const [application] = realProject.listElements(MANIFEST, "application");
    expect(application.getAttribute("android:allowBackup")).toBe("false");
    expect(application.getAttribute("android:dataExtractionRules")).toBe(
      "@xml/data_extraction_rules",
    );
  });

  test.each(["cloud-backup", "device-transfer"])(
    "%s excludes every storage domain",
    (tagName) => {
      const [rules] = realProject.listElements(
        "data_extraction_rules.xml",
        tagName,
      );
      const domains = [...rules.getElementsByTagName("exclude")].map((rule) =>
        rule.getAttribute("domain"),
      );
      const internalDomains = ["root", "file", "database", "sharedpref"];
      expect(domains).toEqual([
        ...internalDomains,
        "external",
        ...internalDomains.map((domain) => `device_${domain}`),
      ]);
    },
  );
});
