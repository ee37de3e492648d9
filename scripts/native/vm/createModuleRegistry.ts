import { createStubObject, type Stub } from "./stub";

const DISPLAY = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** React Native takes a fallback path when these are missing. */
const ABSENT_MODULE_NAMES = ["NativePerformanceCxx", "UIManager"];

/** A new installation on an English Android 15 phone that is online and has granted every permission. */
const DEFAULT_STUBS: Record<string, Stub> = {
  AppState: stubConstants({ initialAppState: "active" }),
  Appearance: { getColorScheme: () => "light" },
  DeviceInfo: stubConstants({
    Dimensions: { window: DISPLAY, screen: DISPLAY },
  }),
  I18nManager: stubConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
  NativeMicrotasksCxx: { queueMicrotask },
  PlatformConstants: stubConstants({
    Manufacturer: "Google",
    Version: 35,
    reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  }),
  SourceCode: stubConstants({ scriptURL: "assets://index.android.bundle" }),

  RNCConfigModule: { getConfig: () => ({ config: {} }) },
  RNCNetInfo: {
    getCurrentState: async () => ({
      type: "wifi",
      isConnected: true,
      isInternetReachable: true,
    }),
  },
  RNCSafeAreaContext: stubConstants({
    initialWindowMetrics: {
      frame: { x: 0, y: 0, width: DISPLAY.width, height: DISPLAY.height },
      insets: { top: 24, right: 0, bottom: 24, left: 0 },
    },
  }),
  RNLocalize: {
    getCountry: () => "US",
    getLocales: () => [{ languageCode: "en", languageTag: "en-US" }],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () => true,
  },
  AndroidWidget: { getWidgetInfo: async () => [] },

  NativeAppSystem: {
    getAppVersion: () => "1.0.0",
    getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
  },
  NativeBuddyPush: { onPushEvent: stubSubscription },
  NativeStoreBilling: {
    onPurchasesChanged: stubSubscription,
    queryProducts: async () => [],
    queryPurchases: async () => [],
  },
};

/**
 * Returns a look-up of native modules by name. `overrides` replaces single members
 * of the default stubs. Any other method resolves to null.
 */
export function createModuleRegistry(
  overrides: Record<string, Stub>,
): (name: string) => Stub | null {
  return (name) => {
    if (ABSENT_MODULE_NAMES.includes(name)) return null;
    // A flag that reads as undefined takes its default value.
    if (name === "NativeReactNativeFeatureFlagsCxx")
      return createStubObject({}, () => undefined);
    return createStubObject(
      { ...stubConstants({}), ...DEFAULT_STUBS[name], ...overrides[name] },
      async () => null,
    );
  };
}

function stubConstants(constants: object): Stub {
  return { getConstants: () => constants };
}

function stubSubscription(): { remove(): void } {
  return { remove() {} };
}
