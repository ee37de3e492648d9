import vm from "node:vm";

import type { Database } from "sql.js";

import type { ReleaseBundle } from "../releaseBundle";
import { createFabricStub } from "./createFabricStub";
import { createModuleRegistry } from "./createModuleRegistry";
import { createTimers } from "./createTimers";
import { createAsyncStorageStub, createNitroStub } from "./storageStubs";
import type { Stub } from "./stub";

const DEFAULT_TIMEOUT_MS = 30_000;
const ERROR_LOG_LEVEL = 3;
const APIS_MISSING_FROM_HERMES = [
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "WebAssembly",
];

interface RunOptions {
  /** An Android release bundle. */
  bundle: ReleaseBundle;
  /** The name under which the root is registered with AppRegistry. */
  rootName: string;
  expectedTestId: string;
  /** What nitro-sqlite opens. The app may write to it. */
  database: Database;
  asyncStorageContents?: Record<string, string>;
  /** Members of native modules, by module name. They override the default stubs. */
  moduleStubs?: Record<string, Stub>;
  timeoutMs?: number;
}

/**
 * Starts a root in a Node VM with the app's real device adapters and stubbed native
 * modules. Resolves to the paths of the modules evaluated, in order, up to the first
 * commit that contains `expectedTestId`. Rejects if an error is thrown or logged first.
 */
export async function runReleaseBundle({
  bundle,
  rootName,
  expectedTestId,
  database,
  asyncStorageContents = {},
  moduleStubs = {},
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: RunOptions): Promise<string[]> {
  const evaluatedPaths: string[] = [];
  let committedTestIds: string[] = [];
  let releaseResources: (() => void) | undefined;

  const result = new Promise<string[]>((resolve, reject) => {
    const { timerGlobals, stopTimers } = createTimers(reject);
    const timeout = setTimeout(() => {
      reject(
        new Error(
          `testID ${expectedTestId} was not committed within ${timeoutMs} ms; the last commit had [${committedTestIds}]`,
        ),
      );
    }, timeoutMs);
    releaseResources = () => {
      clearTimeout(timeout);
      stopTimers();
    };

    const context = vm.createContext({
      ...timerGlobals,
      ...createRuntimeGlobals({
        RNAsyncStorage: createAsyncStorageStub(asyncStorageContents),
        ...moduleStubs,
      }),
      NitroModulesProxy: createNitroStub(database),
      nativeFabricUIManager: createFabricStub((testIds) => {
        committedTestIds = testIds;
        if (testIds.includes(expectedTestId)) resolve([...evaluatedPaths]);
      }),
      nativeLoggingHook(message: string, level: number) {
        if (level >= ERROR_LOG_LEVEL) reject(new Error(message));
      },
      recordEvaluation: (moduleId: number) =>
        evaluatedPaths.push(bundle.modulePaths[moduleId]),
    });
    for (const api of APIS_MISSING_FROM_HERMES)
      vm.runInContext(`delete ${api}`, context);
    vm.runInContext(instrumentModules(bundle.code), context, {
      filename: "android.js",
    });
    context.RN$AppRegistry.runApplication(rootName, {
      rootTag: 1,
      initialProps: {},
      fabric: true,
    });
  });
  return result.finally(releaseResources);
}

/** The globals that React Native's C++ runtime installs before it evaluates a bundle. */
function createRuntimeGlobals(moduleStubs: Record<string, Stub>): Stub {
  const getModule = createModuleRegistry(moduleStubs);
  return {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: new Proxy(
      {},
      { get: (_, name) => getModule(String(name)) },
    ),
    nativePerformanceNow: () => performance.now(),
    __nativeComponentRegistry__hasComponent: () => true,
  };
}

/** Metro writes one `__d(function (…) {` per module, at the start of a line and in id order. */
function instrumentModules(code: string): string {
  let moduleId = 0;
  return code.replace(
    /^__d\(function\s*\([^)]*\)\s*\{(\s*["']use strict["'];)?/gm,
    (header) => `${header} recordEvaluation(${moduleId++});`,
  );
}
