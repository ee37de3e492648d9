import type { Profile } from "../profile";

export type SettingsRouteParams = {
  Settings: undefined;
  ProfileEditor: { profile: Profile };
  ReminderSettings: undefined;
  DataSettings: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
  Licenses: undefined;
};
