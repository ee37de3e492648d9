export type PrayerRouteParams = {
  Prayer: undefined;
  PrayerSettings: undefined;
};
