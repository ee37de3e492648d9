import { DEFAULT_ALARM_SETTINGS } from "../../../domain/wake/wakeRules";
import type { AlarmSettings } from "../../../models/wake";
import type { SettingsGroup } from "./settingsRepository";

export const ALARM_SETTINGS: SettingsGroup<AlarmSettings> = {
  name: "alarm",
  defaults: DEFAULT_ALARM_SETTINGS,
};
