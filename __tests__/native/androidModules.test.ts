import { AndroidProject, listCaptures, subtractValues } from "./AndroidProject";
import { listProjectFiles } from "./projectFiles";

const KOTLIN_TYPE_BY_JAVA_TYPE: Record<string, string> = {
  boolean: "Boolean",
  double: "Double",
  void: "Unit",
};
const GRADLE_GENERATED_CLASSES = [
  "app.bukoor.BuildConfig",
  "app.bukoor.R",
  "com.facebook.react.PackageList",
  "com.facebook.react.ReactNativeApplicationEntryPoint",
];
const LIBRARY_CLASSES = [
  "react-native/ReactAndroid/src/main/java",
  "react-native-android-widget/android/src/main/java",
  "react-native-screens/android/src/main/java",
]
  .flatMap((directory) => listProjectFiles(`node_modules/${directory}`))
  .map((path) => path.replace(/^.*\/java\/|\.\w+$/g, "").replaceAll("/", "."));

const realProject = new AndroidProject();

function toKotlinType(javaType: string): string {
  const name = javaType.replace("@Nullable ", "");
  return (
    (KOTLIN_TYPE_BY_JAVA_TYPE[name] ?? name) + (name === javaType ? "" : "?")
  );
}

function listAbstractSignatures(java: string): string[] {
  return [...java.matchAll(/abstract (.+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameters]) => {
      const types = [...parameters.matchAll(/((?:@Nullable )?\w+) \w+/g)].map(
        ([, type]) => toKotlinType(type),
      );
      return `${name}(${types}): ${toKotlinType(returnType)}`;
    },
  );
}

function listOverrideSignatures(kotlin: string): string[] {
  return [
    ...kotlin.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g),
  ].map(([, name, parameters, returnType = "Unit"]) => {
    const types = [...parameters.matchAll(/: ([\w?]+)/g)].map(
      ([, type]) => type,
    );
    return `${name}(${types}): ${returnType}`;
  });
}

/** For the spec "NativeDocuments", returns "Documents", whose class is DocumentsModule. */
function listModuleNames(project: AndroidProject): string[] {
  return project
    .listFiles(/^src\/core\/platform\/native\/Native/)
    .flatMap(({ path }) => listCaptures(path, /Native(\w+)\.ts/g));
}

function findUnimplementedMethods(project: AndroidProject): string[] {
  return listModuleNames(project).flatMap((name) =>
    subtractValues(
      listAbstractSignatures(project.getFile(`Native${name}Spec.java`).text),
      listOverrideSignatures(project.getFile(`${name}Module.kt`).text),
    ),
  );
}

function listAppUrls(project: AndroidProject, pathPattern: RegExp): string[] {
  return listCaptures(project.joinTexts(pathPattern), /"(bukoor:\/\/\w+)"/g);
}

function findUnregisteredModules(project: AndroidProject): string[] {
  const { text } = project.getFile("BukoorPackage.kt");
  return listModuleNames(project).filter(
    (name) => !text.includes(`Native${name}Spec.NAME to ::${name}Module`),
  );
}

/** Codegen passes objects to Java as untyped maps, so a misspelt key would compile. */
function findUnhandledFields(
  project: AndroidProject,
  moduleName: string,
  typeName: string,
  fileName: string,
): string[] {
  const { modules } = JSON.parse(project.getFile("codegen/schema.json").text);
  const properties: { name: string; optional: boolean }[] =
    modules[moduleName].aliasMap[typeName].properties;
  return subtractValues(
    properties.filter(({ optional }) => !optional).map(({ name }) => name),
    [/\.get\w+\("(\w+)"\)/g, /"(\w+)" to /g].flatMap((pattern) =>
      listCaptures(project.getFile(fileName).text, pattern),
    ),
  );
}

function findUnwrittenRecordKeys(project: AndroidProject): string[] {
  const { text } = project.getFile("AlarmJson.kt");
  return subtractValues(
    listCaptures(text, /\.get\w+\("(\w+)"\)/g),
    listCaptures(text, /\.put(?:Opt)?\("(\w+)"/g),
  );
}

function findUnregisteredEntryNames(project: AndroidProject): string[] {
  return subtractValues(
    listCaptures(
      project.joinTexts(/\.kt$/),
      /(?:getMainComponentName\(\): String = |HeadlessJsTaskConfig\()"(\w+)"/g,
    ),
    listCaptures(
      project.joinTexts(/\.tsx?$/),
      /register(?:Component|HeadlessTask)\(\s*"(\w+)"/g,
    ),
  );
}

function findUnresolvedImports(project: AndroidProject): string[] {
  const declarations = project.listFiles(/\.(java|kt)$/).flatMap(({ text }) => {
    const [packageName] = listCaptures(text, /^package ([\w.]+)/gm);
    return listCaptures(
      text,
      /^(?!private)(?:\w+ )*?(?:class|fun|object|val) (?:\w+\.)?(\w+)/gm,
    ).map((name) => `${packageName}.${name}`);
  });
  // For an import of a class member, this captures the class.
  const imports = listCaptures(
    project.joinTexts(/\.kt$/),
    /^import ((?:app|com\.(?:facebook|reactnativeandroidwidget|swmansion))\.(?:[a-z]+\.)*\w+)/gm,
  );
  return subtractValues(imports, [
    ...declarations,
    ...LIBRARY_CLASSES,
    ...GRADLE_GENERATED_CLASSES,
  ]);
}

describe("codegen methods", () => {
  test("are all implemented with matching types", () => {
    expect(findUnimplementedMethods(realProject)).toEqual([]);
  });

  test.each([
    ["a missing method", "fun getSecureRandomHex", "fun getRandomHex"],
    ["a wrong parameter type", "byteCount: Double", "byteCount: Int"],
    ["a wrong return type", "Double): String", "Double): ByteArray"],
  ])("the check detects %s", (_, oldText, newText) => {
    const project = realProject.replaceText(
      "AppSystemModule.kt",
      oldText,
      newText,
    );
    expect(findUnimplementedMethods(project)).toEqual([
      "getSecureRandomHex(Double): String",
    ]);
  });
});

describe("Turbo modules", () => {
  test("are all registered in the package", () => {
    expect(findUnregisteredModules(realProject)).toEqual([]);
  });

  test("the check detects an unregistered module", () => {
    const project = realProject.replaceText(
      "BukoorPackage.kt",
      "::DocumentsModule",
      "::AppSystemModule",
    );
    expect(findUnregisteredModules(project)).toEqual(["Documents"]);
  });
});

describe("object fields", () => {
  test.each([
    ["NativeWakeAlarm", "NativeAlarmRequest", "AlarmJson.kt"],
    ["NativeWakeAlarm", "NativeAlarmSnapshot", "WakeAlarmModule.kt"],
    ["NativeWakeAlarm", "NativeHeldRequest", "WakeAlarmModule.kt"],
    ["NativeWakeAlarm", "NativeAlarmEvent", "WakeAlarmModule.kt"],
    ["NativeWakeAlarm", "NativeAlarmCondition", "WakeAlarmModule.kt"],
    ["NativeStoreBilling", "NativeProduct", "BillingValues.kt"],
    ["NativeStoreBilling", "NativePurchase", "BillingValues.kt"],
    ["NativeBuddyPush", "NativeListenerConfig", "ListenerConfig.kt"],
  ])("of %s's %s all appear in %s", (moduleName, typeName, fileName) => {
    expect(
      findUnhandledFields(realProject, moduleName, typeName, fileName),
    ).toEqual([]);
  });

  test("the check detects a misspelt key", () => {
    const project = realProject.replaceText(
      "AlarmJson.kt",
      'getLong("fireAt")',
      'getLong("firesAt")',
    );
    expect(
      findUnhandledFields(
        project,
        "NativeWakeAlarm",
        "NativeAlarmRequest",
        "AlarmJson.kt",
      ),
    ).toEqual(["fireAt"]);
  });
});

describe("the stored alarm record", () => {
  test("is written with every key that is read", () => {
    expect(findUnwrittenRecordKeys(realProject)).toEqual([]);
  });

  test("the check detects an unwritten key", () => {
    const project = realProject.replaceText(
      "AlarmJson.kt",
      '.put("dueAt", held.dueAt)',
      "",
    );
    expect(findUnwrittenRecordKeys(project)).toEqual(["dueAt"]);
  });
});

describe("roots and headless tasks that Kotlin starts", () => {
  test("are all registered in JavaScript", () => {
    expect(findUnregisteredEntryNames(realProject)).toEqual([]);
  });

  test.each([
    ["AlarmReactActivity.kt", "BukoorAlarm"],
    ["AlarmTaskService.kt", "BukoorAlarmTask"],
  ])("the check detects an unknown name in %s", (fileName, name) => {
    const project = realProject.replaceText(fileName, `"${name}"`, '"Unknown"');
    expect(findUnregisteredEntryNames(project)).toEqual(["Unknown"]);
  });
});

test("Kotlin opens the app URLs that JavaScript handles", () => {
  const handledUrls = listAppUrls(realProject, /^src\/.*\.ts$/);
  expect(handledUrls).not.toEqual([]);
  expect(listAppUrls(realProject, /\.kt$/)).toEqual(handledUrls);
});

describe("imports from the app and from npm packages", () => {
  test("all resolve", () => {
    expect(findUnresolvedImports(realProject)).toEqual([]);
  });

  test.each(["app.bukoor.settleWith", "com.facebook.react.bridge.Promise"])(
    "the check detects a misspelling of %s",
    (name) => {
      const project = realProject.replaceText(
        "AppSystemModule.kt",
        name,
        `${name}s`,
      );
      expect(findUnresolvedImports(project)).toEqual([`${name}s`]);
    },
  );
});
