export type SettingsRouteParams = {
  Settings: undefined;
  ProfileEditor: undefined;
  Terms: undefined;
  Privacy: undefined;
};
