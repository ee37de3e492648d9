export type SettingsRouteParams = {
  Settings: undefined;
  ProfileEditor: undefined;
};
