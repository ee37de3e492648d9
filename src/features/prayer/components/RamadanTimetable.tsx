import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { useHijriDateLabel } from "../../../components/prayer/useHijriDateLabel";
import { Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useIsCompact } from "../../../components/useIsCompact";
import type { RamadanDay } from "../../../domain/prayer/ramadanStatus";
import { remainingRamadanDaysAtom, saveFastingAtom } from "../atoms";

/** The remaining days of Ramadan. With `isEditable`, a row toggles that day's fast. */
export function RamadanTimetable({
  isEditable,
}: {
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsCompact();
  const days = useAtomValue(remainingRamadanDaysAtom);
  return (
    <Card isList>
      {isEditable && (
        <AppText variant="bodySmall" isMuted style={styles.header}>
          {t("prayer.ramadan.daysHint")}
        </AppText>
      )}
      <Row gap="sm" style={styles.header} aria-hidden>
        {!isStacked && <View style={styles.dateColumn} />}
        {[t("plan.prayers.fajr"), t("plan.slots.iftar")].map((heading) => (
          <AppText
            key={heading}
            variant="labelSmall"
            isMuted
            isCentered
            maxFontSizeMultiplier={1.7}
            style={isStacked ? styles.stackedTime : styles.timeColumn}
          >
            {heading}
          </AppText>
        ))}
        {isEditable && <View style={styles.checkColumn} />}
      </Row>
      {days.map((day) => (
        <DayRow key={day.date} day={day} isEditable={isEditable} />
      ))}
    </Card>
  );
}

function DayRow({
  day,
  isEditable,
}: {
  day: RamadanDay;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatTime } = useFormatter();
  const isStacked = useIsCompact();
  const saveFasting = useSetAtom(saveFastingAtom);
  const { date, fajrAt, iftarAt, isFasting } = day;
  const hijriDateLabel = useHijriDateLabel(date);
  const row = (
    <Row
      gap="sm"
      wraps={isStacked}
      style={[styles.row, { borderColor: colors.outlineVariant }]}
    >
      <View style={isStacked ? styles.stackedDate : styles.dateColumn}>
        <AppText variant="labelLarge">{hijriDateLabel}</AppText>
        <AppText variant="bodySmall" isMuted>
          {formatDate(date)}
        </AppText>
      </View>
      {[fajrAt, iftarAt].map((time) => (
        <AppText
          key={time}
          isMuted={!isFasting}
          isCentered
          maxFontSizeMultiplier={1.7}
          style={isStacked ? styles.stackedTime : styles.timeColumn}
        >
          {formatTime(time)}
        </AppText>
      ))}
      {isEditable && (
        <Icon
          name={isFasting ? "check-circle" : "circle-outline"}
          color={isFasting ? colors.primary : colors.outline}
        />
      )}
    </Row>
  );
  if (!isEditable) return row;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isFasting}
      aria-label={t("prayer.ramadan.dayLabel", {
        date: formatDate(date),
        fajr: formatTime(fajrAt),
        iftar: formatTime(iftarAt),
      })}
      onPress={() =>
        saveFasting({ startDate: date, endDate: date }, !isFasting)
      }
      testID={`ramadan-day-${date}`}
    >
      {row}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
  row: {
    minHeight: 56,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  dateColumn: { flex: 1 },
  timeColumn: { width: "22%", minWidth: 58 },
  stackedDate: {
    width: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  stackedTime: { flex: 1 },
  checkColumn: { width: spacing.xl },
});
