import { dependencies } from "../../package.json";
import {
  appTarget,
  infoPlist,
  LANGUAGES,
  listIosFiles,
  readCode,
} from "./iosProject";
import { listProjectFiles, readProjectFile } from "./projectFiles";

/** Each row pairs a key with the dependency or API that makes it necessary. */
const USAGE_DESCRIPTIONS = [
  ["NSAlarmKitUsageDescription", "import AlarmKit"],
  ["NSCameraUsageDescription", "react-native-vision-camera"],
  [
    "NSLocationAlwaysAndWhenInUseUsageDescription",
    "@react-native-community/geolocation",
  ],
  [
    "NSLocationWhenInUseUsageDescription",
    "@react-native-community/geolocation",
  ],
  ["NSPhotoLibraryUsageDescription", "react-native-image-picker"],
];
const ENTITLEMENTS = [
  ["aps-environment", ".registerForRemoteNotifications()"],
  ["com.apple.developer.usernotifications.time-sensitive", '"timeSensitive"'],
];

const codeAndDependencies = [
  ...listIosFiles(/\.swift$/).map(readCode),
  ...listProjectFiles("src/core/platform/device").map(readCode),
  ...Object.keys(dependencies),
].join("\n");

function listRequiredKeys(rows: string[][]): string[] {
  return rows
    .filter(([, usage]) => codeAndDependencies.includes(usage))
    .map(([key]) => key);
}

/** Parses a .strings file with one comment or entry per line. */
function readStrings(language: string, table: string): Record<string, string> {
  const filePath = `ios/Bukoor/Resources/${language}.lproj/${table}.strings`;
  const lines = readProjectFile(filePath)
    .split("\n")
    .filter((line) => line !== "" && !line.startsWith("/*"));
  return Object.fromEntries(
    lines.map((line) => {
      const match = line.match(/^"(\w+)" = "([^"]+)";$/);
      if (!match) throw new Error(`Invalid line in ${filePath}: ${line}`);
      return [match[1], match[2]];
    }),
  );
}

describe("Info.plist", () => {
  const usageKeys = listRequiredKeys(USAGE_DESCRIPTIONS);
  const localizedKeys = ["CFBundleDisplayName", ...usageKeys];

  it("declares exactly the required usage descriptions", () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith("UsageDescription"))
        .sort(),
    ).toEqual(usageKeys);
  });

  it("has the same texts as its English localization", () => {
    expect(readStrings("en", "InfoPlist")).toEqual(
      Object.fromEntries(localizedKeys.map((key) => [key, infoPlist[key]])),
    );
  });

  it("has the name and every usage description in Arabic", () => {
    const arabicText = expect.stringMatching(/^\p{Script=Arabic}[^a-z]+$/iu);

    expect(readStrings("ar", "InfoPlist")).toEqual(
      Object.fromEntries(localizedKeys.map((key) => [key, arabicText])),
    );
  });

  it("lets the alarm sound continue after the user leaves the app", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(["audio"]);
  });
});

it("declares the required entitlements", () => {
  const entitlements = appTarget.getDefaultConfiguration().getEntitlements();
  const requiredKeys = listRequiredKeys(ENTITLEMENTS);

  expect(requiredKeys).not.toEqual([]);
  expect(Object.keys(entitlements)).toEqual(
    expect.arrayContaining(requiredKeys),
  );
});

it.each(LANGUAGES)("gives APNs alerts the app's texts in %s", (language) => {
  const { notification } = JSON.parse(
    readProjectFile(`src/core/i18n/locales/${language}/buddy.json`),
  );

  expect(readStrings(language, "Localizable")).toEqual({
    BUDDY_MISSED_TITLE: notification.missedTitle,
    BUDDY_MISSED_BODY: notification.missedBody,
    BUDDY_TEST_TITLE: notification.testTitle,
    BUDDY_TEST_BODY: notification.testBody,
  });
});
