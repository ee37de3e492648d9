import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { prayerSettingsAtom } from "../../atoms/prayer";
import { getHijriDate } from "../../domain/prayer/hijri";
import type { LocalDate } from "../../models/time";

/** "3 Sha’ban". Null when prayer is turned off. */
export function useHijriDateLabel(
  date: LocalDate,
  { includesYear = false } = {},
): string | null {
  const { t } = useTranslation();
  const { isEnabled, hijriOffsetDays } = useAtomValue(prayerSettingsAtom);
  const hijriDate = isEnabled ? getHijriDate(date, hijriOffsetDays) : null;
  if (!hijriDate) return null;
  const monthNames = t("prayer.hijriMonths", { returnObjects: true });
  const label = `${hijriDate.day} ${monthNames[hijriDate.month - 1]}`;
  return includesYear ? `${label} ${hijriDate.year}` : label;
}
