import initSqlJs from "sql.js";

import { findDevelopmentModules } from "../../scripts/native/releaseBundle";
import { ReleaseApp } from "../../scripts/native/vm/ReleaseApp";

/** Runs a three-module bundle whose root evaluates the last module, which contains `screenCode`. */
async function runScreenCode(screenCode: string): Promise<string[]> {
  const code = `
const factories = [];
const __d = (factory) => factories.push(factory);
const ui = nativeFabricUIManager;
const commit = (testID) => ui.completeRoot(1, [ui.createNode(2, "View", 1, { testID })]);
__d(function () { RN$AppRegistry = { runApplication: () => setTimeout(factories[2]) }; });
__d(function () {});
__d(function () { ${screenCode} });
factories[0]();`;
  const { Database } = await initSqlJs();
  return new ReleaseApp({
    bundle: { code, modulePaths: ["index.js", "unused.js", "screen.js"] },
    database: new Database(),
    asyncStorageContents: { screen: "expected-screen" },
    moduleStubs: { Custom: { getScreen: () => "expected-screen" } },
  }).launchRoot("Root", "expected-screen");
}

test("findDevelopmentModules reports only the project's own tooling", () => {
  expect(
    findDevelopmentModules([
      "src/app/App.tsx",
      "dev/FakePush.ts",
      "node_modules/library/dev/index.js",
      "test/FakeVision.ts",
    ]),
  ).toEqual(["dev/FakePush.ts", "test/FakeVision.ts"]);
});

describe("ReleaseApp.launchRoot", () => {
  test.each([
    ["a module stub", "commit(nativeModuleProxy.Custom.getScreen());"],
    [
      "AsyncStorage",
      'nativeModuleProxy.RNAsyncStorage.getValues("", ["screen"]).then(([entry]) => commit(entry.value));',
    ],
    [
      "the database",
      `commit(NitroModulesProxy.createHybridObject("NitroSQLite").execute("", "SELECT ? AS id", ["expected-screen"]).results[0].id);`,
    ],
  ])(
    "returns the evaluated paths when the testID comes from %s",
    async (_, screenCode) => {
      await expect(runScreenCode(screenCode)).resolves.toEqual([
        "index.js",
        "screen.js",
      ]);
    },
  );

  test.each([
    ["another screen", 'commit("other-screen");', "had [other-screen]"],
    ["a logged error", 'nativeLoggingHook("query failed", 3);', "query failed"],
    [
      "an API that Hermes lacks",
      "new Intl.PluralRules();",
      "not a constructor",
    ],
  ])("rejects on %s", async (_, screenCode, expectedMessage) => {
    await expect(runScreenCode(screenCode)).rejects.toThrow(expectedMessage);
  });
});
