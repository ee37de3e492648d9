import type { ReminderSettings } from "../../../models/reminder";
import type { SettingsGroup } from "./settingsRepository";

export const REMINDER_SETTINGS: SettingsGroup<ReminderSettings> = {
  name: "reminders",
  defaults: { disabledKinds: [] },
};
