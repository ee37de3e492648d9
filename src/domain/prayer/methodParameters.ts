import { CalculationMethod, CalculationParameters } from "adhan";

import type { PrayerMethod } from "../../models/prayer";

interface Preset {
  fajrAngle: number;
  ishaAngle?: number;
  ishaAfterSunsetMin?: number;
  adjustmentsMin: Partial<CalculationParameters["adjustments"]>;
}

/**
 * adhan's own method where it matches the authority's timetable, and otherwise
 * a preset fitted to that timetable. docs/prayer.md lists the measured errors.
 */
const METHODS: Record<PrayerMethod, keyof typeof CalculationMethod | Preset> = {
  ummAlQura: "UmmAlQura",
  emirates: {
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    adjustmentsMin: { sunrise: -3, dhuhr: 3, asr: 1, maghrib: 3 },
  },
  kuwait: "Kuwait",
  qatar: {
    fajrAngle: 18,
    ishaAfterSunsetMin: 90,
    adjustmentsMin: { fajr: -1, maghrib: 2, isha: 2 },
  },
  oman: {
    fajrAngle: 18,
    ishaAngle: 18,
    adjustmentsMin: { dhuhr: 5, asr: 5, maghrib: 5 },
  },
  iraq: {
    fajrAngle: 18,
    ishaAngle: 17,
    adjustmentsMin: { dhuhr: 5, asr: 3, maghrib: 4 },
  },
  jordan: {
    fajrAngle: 18,
    ishaAngle: 18,
    adjustmentsMin: { sunrise: -6, dhuhr: 1, maghrib: 7 },
  },
  egypt: "Egyptian",
  libya: {
    fajrAngle: 18.3,
    ishaAngle: 18.3,
    adjustmentsMin: { dhuhr: 4, maghrib: 4 },
  },
  tunisia: {
    fajrAngle: 18,
    ishaAngle: 18,
    adjustmentsMin: { dhuhr: 7, maghrib: 3, isha: 1 },
  },
  algeria: {
    fajrAngle: 18,
    ishaAngle: 17,
    adjustmentsMin: { fajr: 1, dhuhr: 1, asr: 1, maghrib: 4, isha: 1 },
  },
  morocco: {
    fajrAngle: 19,
    ishaAngle: 17,
    adjustmentsMin: { sunrise: -3, dhuhr: 5, maghrib: 6 },
  },
  turkey: "Turkey",
  tehran: "Tehran",
  kazakhstan: {
    fajrAngle: 15,
    ishaAngle: 15,
    adjustmentsMin: { sunrise: -4, dhuhr: 4, asr: 4, maghrib: 4 },
  },
  karachi: "Karachi",
  malaysia: {
    fajrAngle: 18,
    ishaAngle: 18,
    adjustmentsMin: {
      fajr: 2,
      sunrise: -1,
      dhuhr: 3,
      asr: 2,
      maghrib: 2,
      isha: 2,
    },
  },
  indonesia: {
    fajrAngle: 20,
    ishaAngle: 18,
    adjustmentsMin: {
      fajr: 2,
      sunrise: -3,
      dhuhr: 4,
      asr: 3,
      maghrib: 3,
      isha: 3,
    },
  },
  singapore: "Singapore",
  muslimWorldLeague: "MuslimWorldLeague",
  northAmerica: "NorthAmerica",
  moonsightingCommittee: "MoonsightingCommittee",
};

export function createMethodParameters(
  method: PrayerMethod,
): CalculationParameters {
  const definition = METHODS[method];
  if (typeof definition === "string") return CalculationMethod[definition]();
  const parameters = new CalculationParameters(
    "Other",
    definition.fajrAngle,
    definition.ishaAngle,
    definition.ishaAfterSunsetMin,
  );
  Object.assign(parameters.adjustments, definition.adjustmentsMin);
  return parameters;
}
