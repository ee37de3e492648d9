export type AlarmRouteParams = {
  AlarmCheck: undefined;
  AlarmSettings: undefined;
  BarcodeSettings: undefined;
};
