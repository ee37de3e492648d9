import path from "node:path";

import { version } from "../../package.json";
import { SOUNDS } from "../../scripts/assets/sounds";
import { fontFamilies } from "../../src/components/theme/tokens";
import {
  appTarget,
  infoPlist,
  LANGUAGES,
  listBuildFiles,
  listCaptures,
  listIosFiles,
  project,
  readCode,
} from "./iosProject";
import { listProjectFiles, readProjectFile } from "./projectFiles";

const CATALOG_DIRECTORY = "ios/Bukoor/Resources/Images.xcassets";

function listBundledFileNames(extension: string): string[] {
  return listBuildFiles("resources")
    .filter((file) => file.endsWith(extension))
    .map((file) => path.basename(file));
}

function getBuildSettings(configurationName: string) {
  const { buildConfigurations } = appTarget.props.buildConfigurationList.props;
  return buildConfigurations.find(
    ({ props }) => props.name === configurationName,
  )!.props.buildSettings;
}

describe("the app target", () => {
  it("compiles exactly the source files on disk", () => {
    expect(listBuildFiles("sources")).toEqual(listIosFiles(/\.(swift|mm?)$/));
  });

  it("bundles exactly the resources, fonts and sounds on disk", () => {
    expect(listBuildFiles("resources")).toEqual(
      [
        CATALOG_DIRECTORY,
        ...listIosFiles(/\.(storyboard|strings|xcprivacy)$/),
        ...listProjectFiles("assets").filter((file) =>
          /\.(ttf|wav)$/.test(file),
        ),
      ].sort(),
    );
  });

  it("bundles every generated sound", () => {
    expect(listBundledFileNames(".wav")).toEqual(
      Object.keys(SOUNDS)
        .map((name) => `${name}.wav`)
        .sort(),
    );
  });

  it("bundles and registers the theme's fonts", () => {
    const fileNames = Object.values(fontFamilies)
      .map((family) => `${family}.ttf`)
      .sort();

    expect(listBundledFileNames(".ttf")).toEqual(fileNames);
    // The icon package's pod copies its font into the bundle.
    expect([...infoPlist.UIAppFonts].sort()).toEqual(
      [...fileNames, "MaterialDesignIcons.ttf"].sort(),
    );
  });

  it.each(["AlarmKit", "ActivityKit"])(
    "links %s weakly, because iOS 16.0 lacks it",
    (framework) => {
      const buildFile = appTarget
        .getFrameworksBuildPhase()
        .props.files.find(
          ({ props }) =>
            props.fileRef?.getDisplayName() === `${framework}.framework`,
        );

      expect(buildFile?.props.settings).toEqual({ ATTRIBUTES: ["Weak"] });
    },
  );

  it.each(["Debug", "Release"])("has the app's settings in %s", (name) => {
    const buildSettings = getBuildSettings(name);
    const [podsTarget] = listCaptures(
      readProjectFile("ios/Podfile"),
      /^platform :ios, '(.+)'$/gm,
    );

    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: "app.bukoor",
      MARKETING_VERSION: version,
    });
    expect(Number(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(
      Number(podsTarget),
    );
    expect(listProjectFiles("ios/Bukoor")).toEqual(
      expect.arrayContaining([
        `ios/${buildSettings.INFOPLIST_FILE}`,
        `ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`,
        `ios/${buildSettings.SWIFT_OBJC_BRIDGING_HEADER}`,
      ]),
    );
  });

  it("is localized in every language", () => {
    expect(project.rootObject.props.knownRegions).toEqual(
      expect.arrayContaining(LANGUAGES),
    );
  });
});

describe("the asset catalog", () => {
  it("lists exactly the images on disk", () => {
    const listedFiles = listIosFiles(/set\/Contents\.json$/).flatMap((file) =>
      JSON.parse(readProjectFile(file)).images.map(
        ({ filename }: { filename: string }) =>
          path.join(path.dirname(file), filename),
      ),
    );

    expect(listedFiles.sort()).toEqual(listIosFiles(/\.png$/));
  });

  it("has exactly the image sets of the launch screen", () => {
    const storyboard = readProjectFile(
      `ios/Bukoor/Resources/${infoPlist.UILaunchStoryboardName}.storyboard`,
    );

    expect(listIosFiles(/\.imageset\/Contents\.json$/)).toEqual(
      listCaptures(storyboard, / image="(\w+)"/g)
        .map((name) => `${CATALOG_DIRECTORY}/${name}.imageset/Contents.json`)
        .sort(),
    );
  });
});

describe("launch", () => {
  const hostCode = readCode("ios/Bukoor/App/ReactNativeHost.swift");

  it("names a scene delegate that exists", () => {
    const [{ UISceneDelegateClassName }] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [moduleName, className] = UISceneDelegateClassName.split(".");

    expect(moduleName).toBe("$(PRODUCT_MODULE_NAME)");
    expect(readCode(`ios/Bukoor/App/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it("starts a root that JavaScript registers", () => {
    const [rootName] = listCaptures(hostCode, /withModuleName: "(\w+)"/g);

    expect(
      listCaptures(
        readCode("src/app/registerApp.tsx"),
        /registerComponent\(\s*"(\w+)"/g,
      ),
    ).toContain(rootName);
  });

  it("loads the development entry point only in debug builds", () => {
    expect(hostCode).toMatch(
      /#if DEBUG\n.*forBundleRoot: "dev\/index".*\n *#else\n.*"main", withExtension: "jsbundle"/,
    );
    // The embedded bundle, which a debug build loads when Metro is unreachable.
    expect(getBuildSettings("Debug")).toHaveProperty(
      "ENTRY_FILE",
      "dev/index.js",
    );
    expect(getBuildSettings("Release")).not.toHaveProperty("ENTRY_FILE");
  });

  it("does not unwrap the dev menu configuration, which is nil in release builds", () => {
    const [argument] = listCaptures(
      hostCode,
      /initializeReactHost\([^]*?devMenuConfiguration: (.+)/g,
    );

    expect(argument).toMatch(/\?\? RCTDevMenuConfiguration\(\)$/);
  });

  it("excludes the database and the key-value store from backups", () => {
    const [location] = listCaptures(
      readCode("src/core/platform/device/deviceSqlite.ts"),
      /location: "(\w+)"/g,
    );
    const code = readCode("ios/Bukoor/Support/StorageDirectories.swift");
    const [excludedNames] = listCaptures(code, /directory in \[(.+)\]/g);

    expect(code).toContain(
      `documentsDirectory.appendingPathComponent("${location}")`,
    );
    expect(code).toContain(
      'applicationSupportDirectory.appendingPathComponent("async-storage")',
    );
    expect(excludedNames.split(", ")).toEqual(
      listCaptures(code, /static let (\w+)/g),
    );
    expect(readCode("ios/Bukoor/App/AppDelegate.swift")).toContain(
      "StorageDirectories.createAndExcludeFromBackup()",
    );
  });
});
