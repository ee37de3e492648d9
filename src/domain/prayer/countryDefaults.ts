import {
  type AsrSchool,
  PRAYER_METHODS,
  type PrayerLocation,
  type PrayerMethod,
  type PrayerSettings,
} from "../../models/prayer";

/** A country that is not listed follows the Muslim World League. */
const COUNTRY_CODES_BY_METHOD: Partial<Record<PrayerMethod, string[]>> = {
  ummAlQura: ["SA"],
  emirates: ["AE"],
  kuwait: ["KW", "BH"],
  qatar: ["QA"],
  oman: ["OM"],
  iraq: ["IQ"],
  jordan: ["JO", "PS", "IL", "LB"],
  egypt: ["EG", "LK"],
  libya: ["LY"],
  tunisia: ["TN"],
  algeria: ["DZ"],
  morocco: ["MA", "EH"],
  turkey: ["TR", "BA"],
  tehran: ["IR"],
  kazakhstan: ["KZ"],
  karachi: ["PK", "IN", "BD", "AF", "NP"],
  malaysia: ["MY"],
  indonesia: ["ID"],
  singapore: ["SG", "BN"],
  northAmerica: ["US", "CA"],
  moonsightingCommittee: ["GB"],
};

/** Countries whose timetables print the Hanafi Asr. Turkey's does not. */
const HANAFI_COUNTRY_CODES = "PK IN BD AF NP UZ KZ KG TJ TM".split(" ");

export function getDefaultMethod(
  location: PrayerLocation | null,
): PrayerMethod {
  const countryCode = location?.city.countryCode ?? "";
  return (
    PRAYER_METHODS.find((method) =>
      COUNTRY_CODES_BY_METHOD[method]?.includes(countryCode),
    ) ?? "muslimWorldLeague"
  );
}

export function getPrayerMethod(settings: PrayerSettings): PrayerMethod {
  return settings.method ?? getDefaultMethod(settings.location);
}

export function getAsrSchool(settings: PrayerSettings): AsrSchool {
  const countryCode = settings.location?.city.countryCode ?? "";
  return (
    settings.asrSchool ??
    (HANAFI_COUNTRY_CODES.includes(countryCode) ? "hanafi" : "standard")
  );
}
