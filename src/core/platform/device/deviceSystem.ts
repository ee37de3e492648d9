import { AppState, I18nManager, Linking, Platform, Share } from "react-native";
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from "react-native-localize";

import NativeAppSystem from "../native/NativeAppSystem";
import type { SystemService } from "../SystemService";

export const deviceSystem: SystemService = {
  getPlatform: () => (Platform.OS === "ios" ? "ios" : "android"),
  getAppVersion: () => NativeAppSystem.getAppVersion(),
  getLocale: () => ({
    languageCodes: getLocales().map((locale) => locale.languageCode),
    countryCode: getCountry(),
    timeZone: getTimeZone(),
    uses24HourClock: uses24HourClock(),
  }),
  getUtcOffsetMinutes: () => NativeAppSystem.getUtcOffsetMinutes(),
  getSecureRandomHex: (byteCount) =>
    NativeAppSystem.getSecureRandomHex(byteCount),
  applyLayoutDirection(direction) {
    const isRtl = direction === "rtl";
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL !== isRtl) NativeAppSystem.reloadApp();
  },
  reloadApp: () => NativeAppSystem.reloadApp(),
  onResume(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
  openAppSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
