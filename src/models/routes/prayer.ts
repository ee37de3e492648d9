export type PrayerRouteParams = {
  Prayer: undefined;
  PrayerSettings: undefined;
  Ramadan: undefined;
};
