import vm from "node:vm";

import type { Database } from "sql.js";

import { FakeClock } from "../../../dev/FakeClock";
import { FakeStorage } from "../../../dev/FakeStorage";
import type { ReleaseBundle } from "../releaseBundle";
import { createNotifeeStub, createWakeAlarmStub } from "./alarmStubs";
import { createModuleRegistry } from "./createModuleRegistry";
import { createRenderHook } from "./createRenderHook";
import { createTimers, DATE_OVERRIDE, FRAME_DURATION_MS } from "./createTimers";
import { FabricStub } from "./FabricStub";
import { createAsyncStorageStub, createNitroStub } from "./storageStubs";
import { createStubObject, type Stub } from "./stub";

const COMMIT_TIMEOUT_MS = 1000;
const ERROR_LOG_LEVEL = 3;
const APIS_MISSING_FROM_HERMES = [
  "Intl.DisplayNames",
  "Intl.ListFormat",
  "Intl.PluralRules",
  "Intl.RelativeTimeFormat",
  "Intl.Segmenter",
  "WebAssembly",
];

interface ReleaseAppOptions {
  /** An Android release bundle. */
  bundle: ReleaseBundle;
  /** What nitro-sqlite opens. The app may write to it. */
  database: Database;
  initialTime?: number;
  asyncStorageContents?: Record<string, string>;
  /** Members of native modules, by module name. They override the default stubs. */
  moduleStubs?: Record<string, Stub>;
}

interface DeviceEventEmitter {
  emit(type: string, event: object): void;
}

/**
 * One process of the app in a Node VM, with its real device adapters, stubbed native
 * modules and a simulated clock. Its methods reject once the app throws or logs an error.
 */
export class ReleaseApp {
  private readonly fabric = new FabricStub();
  private readonly evaluatedPaths: string[] = [];
  private readonly errorMessages: string[] = [];
  private readonly bundle: ReleaseBundle;
  private readonly clock: FakeClock;
  private readonly context: vm.Context;
  private getEventEmitter?: () => DeviceEventEmitter;

  /** For each commit so far, the names of the components that rendered. */
  readonly commits: string[][] = [];

  constructor({
    bundle,
    database,
    initialTime = Date.now(),
    asyncStorageContents = {},
    moduleStubs = {},
  }: ReleaseAppOptions) {
    this.bundle = bundle;
    this.clock = new FakeClock(new FakeStorage(), initialTime);
    this.context = vm.createContext({
      ...createTimers(this.clock),
      ...createRuntimeGlobals({
        RNAsyncStorage: createAsyncStorageStub(asyncStorageContents),
        NativeWakeAlarm: createWakeAlarmStub(),
        NotifeeApiModule: createNotifeeStub(),
        ...moduleStubs,
      }),
      NitroModulesProxy: createNitroStub(database),
      nativeFabricUIManager: this.fabric.uiManager,
      __REACT_DEVTOOLS_GLOBAL_HOOK__: createRenderHook((componentNames) =>
        this.commits.push(componentNames),
      ),
      RN$registerCallableModule: (
        name: string,
        getModule: () => DeviceEventEmitter,
      ) => {
        if (name === "RCTDeviceEventEmitter") this.getEventEmitter = getModule;
      },
      nativeLoggingHook: (message: string, level: number) => {
        if (level >= ERROR_LOG_LEVEL) this.errorMessages.push(message);
      },
      recordEvaluation: (moduleId: number) =>
        this.evaluatedPaths.push(bundle.modulePaths[moduleId]),
    });
    vm.runInContext(DATE_OVERRIDE, this.context);
    for (const api of APIS_MISSING_FROM_HERMES)
      vm.runInContext(`delete ${api}`, this.context);
  }

  /**
   * Evaluates the bundle and runs the AppRegistry root `rootName`. Resolves to the paths
   * of the modules evaluated, in order, up to the first commit that contains `testId`.
   */
  launchRoot(rootName: string, testId: string): Promise<string[]> {
    return this.waitForCommit(testId, async () => {
      vm.runInContext(instrumentModules(this.bundle.code), this.context, {
        filename: "android.js",
      });
      this.context.RN$AppRegistry.runApplication(rootName, {
        rootTag: 1,
        initialProps: {},
        fabric: true,
      });
    });
  }

  /** Presses `testId`, and waits for a commit that contains `screenTestId`. */
  async openScreen(testId: string, screenTestId: string): Promise<void> {
    await this.waitForCommit(screenTestId, () => this.pressTestId(testId));
  }

  async pressTestId(testId: string): Promise<void> {
    for (const type of ["topTouchStart", "topTouchEnd"] as const) {
      this.fabric.dispatchTouch(testId, type);
      await this.advanceBy(FRAME_DURATION_MS);
    }
  }

  /** Moves the app to the background and back. */
  async resumeApp(): Promise<void> {
    for (const state of ["background", "active"]) {
      this.getEventEmitter?.().emit("appStateDidChange", { app_state: state });
      await this.advanceBy(FRAME_DURATION_MS);
    }
  }

  listTestIds(): string[] {
    return this.fabric.listTestIds();
  }

  async advanceBy(durationMs: number): Promise<void> {
    await this.clock.advanceBy(durationMs);
    if (this.errorMessages.length > 0) throw new Error(this.errorMessages[0]);
  }

  private async waitForCommit(
    testId: string,
    action: () => Promise<void>,
  ): Promise<string[]> {
    let evaluatedPaths: string[] | undefined;
    const unsubscribe = this.fabric.onCommit(() => {
      if (!this.listTestIds().includes(testId)) return;
      evaluatedPaths = [...this.evaluatedPaths];
      unsubscribe();
    });
    await action();
    await this.advanceBy(COMMIT_TIMEOUT_MS);
    if (!evaluatedPaths)
      throw new Error(
        `testID ${testId} was not committed within ${COMMIT_TIMEOUT_MS} ms; the last commit had [${this.listTestIds()}]`,
      );
    return evaluatedPaths;
  }
}

/** The globals that the C++ parts of React Native, Worklets and Reanimated install. */
function createRuntimeGlobals(moduleStubs: Record<string, Stub>): Stub {
  const getModule = createModuleRegistry(moduleStubs);
  return {
    RN$Bridgeless: true,
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: new Proxy(
      {},
      { get: (_, name) => getModule(String(name)) },
    ),
    __nativeComponentRegistry__hasComponent: () => true,
    // There is no UI runtime, so a shared value keeps its initial value.
    __workletsModuleProxy: createStubObject(
      { synchronizableGetDirty: () => false },
      () => ({}),
    ),
    __reanimatedModuleProxy: createStubObject({}, () => undefined),
  };
}

/** Metro writes one `__d(function (…) {` per module, at the start of a line and in id order. */
function instrumentModules(code: string): string {
  let moduleId = 0;
  return code.replace(
    /^__d\(\(?function\s*\([^)]*\)\s*\{(\s*["']use strict["'];)?/gm,
    (header) => `${header} recordEvaluation(${moduleId++});`,
  );
}
