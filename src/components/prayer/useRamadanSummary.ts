import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../atoms/clock";
import { useFormatter } from "../../atoms/i18n";
import { prayerSettingsAtom, ramadanStatusAtom } from "../../atoms/prayer";
import { profileAtom } from "../../atoms/profile";
import { isFastingOptIn } from "../../domain/prayer/ramadan";
import {
  getRamadanDay,
  type RamadanDay,
} from "../../domain/prayer/ramadanStatus";
import { countDaysBetween } from "../../domain/time/localDate";
import type { RamadanStatus } from "../../models/prayer";

interface RamadanSummary {
  status: RamadanStatus;
  /** The day of `status.nextFastDate`. Null with no location. */
  day: RamadanDay | null;
  /** False for a user under 13 who has not opted in. */
  isFastingAvailable: boolean;
  title: string;
  description: string;
}

/** Describes where the user is in relation to Ramadan. Null when prayer is turned off. */
export function useRamadanSummary(): RamadanSummary | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const settings = useAtomValue(prayerSettingsAtom);
  const status = useAtomValue(ramadanStatusAtom);
  const today = useAtomValue(currentDateAtom);
  const birthDate = useAtomValue(profileAtom)?.birthDate ?? null;
  if (!status) return null;

  const { phase, month, nextFastDate } = status;
  const day = getRamadanDay(settings, birthDate, nextFastDate);
  const isFastingAvailable =
    settings.isChildFastingOn || !isFastingOptIn(birthDate, nextFastDate);

  function getTitle(): string {
    if (phase === "eidEve" || phase === "eid") return t("prayer.ramadan.eid");
    const dayCount = countDaysBetween(today, month.startDate);
    return phase === "ongoing"
      ? t("prayer.ramadan.ongoing", { day: 1 - dayCount })
      : t("prayer.ramadan.upcoming", { count: dayCount });
  }

  function getDescription(): string {
    if (phase === "eidEve" || phase === "eid")
      return t(`prayer.ramadan.${phase}Hint`);
    if (!day) return t("prayer.ramadan.needsLocation");
    if (!isFastingAvailable) return t("prayer.ramadan.childOff");
    if (phase === "upcoming")
      return t(
        day.isFasting
          ? "prayer.ramadan.upcomingHint"
          : "prayer.ramadan.notFastingHint",
      );
    if (!day.isFasting)
      return t(
        nextFastDate === today
          ? "prayer.ramadan.notFastingToday"
          : "prayer.ramadan.notFastingTomorrow",
      );
    return t(
      nextFastDate === today
        ? "prayer.ramadan.times"
        : "prayer.ramadan.timesTomorrow",
      {
        suhoor: formatTime(day.suhoorAt),
        iftar: formatTime(day.iftarAt),
      },
    );
  }

  return {
    status,
    day,
    isFastingAvailable,
    title: getTitle(),
    description: getDescription(),
  };
}
