import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { prayerSettingsAtom } from "../../../atoms/prayer";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { PeriodPager } from "../../../components/PeriodPager";
import { useHijriDateLabel } from "../../../components/prayer/useHijriDateLabel";
import { spacing } from "../../../components/theme/tokens";
import { calculatePrayerDay } from "../../../domain/prayer/prayerTimes";
import { addDaysToDate } from "../../../domain/time/localDate";
import { PRAYER_TIME_NAMES, type PrayerTime } from "../../../models/prayer";
import { PrayerTimeRow } from "./PrayerTimeRow";

/** The times of one date. It follows `nextPrayer` until the user pages to another. */
export function PrayerTimetable({
  nextPrayer,
}: {
  nextPrayer: PrayerTime;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useAtomValue(currentDateAtom);
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDaysToDate(nextPrayer.date, dayOffset);
  const hijriDateLabel = useHijriDateLabel(date, { includesYear: true });
  const day = calculatePrayerDay(useAtomValue(prayerSettingsAtom), date);
  if (!day) return null;

  return (
    <>
      <Card isList style={styles.card}>
        <View style={styles.header}>
          <PeriodPager
            title={formatRelativeDate(date, today)}
            subtitle={hijriDateLabel}
            previousAction={{
              label: t("prayer.previousDay"),
              onPress: () => setDayOffset(dayOffset - 1),
              testID: "prayer-previous-day",
            }}
            nextAction={{
              label: t("prayer.nextDay"),
              onPress: () => setDayOffset(dayOffset + 1),
              testID: "prayer-next-day",
            }}
            testID="prayer-date"
          />
        </View>
        {PRAYER_TIME_NAMES.map((name) => (
          <PrayerTimeRow
            key={name}
            name={name}
            time={day.times[name]}
            isNext={day.times[name] === nextPrayer.time}
          />
        ))}
      </Card>
      {day.isEstimated && (
        <Callout
          severity="info"
          icon="information-outline"
          message={t("prayer.estimated")}
          testID="estimated-times"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
