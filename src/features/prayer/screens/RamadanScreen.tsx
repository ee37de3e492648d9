import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { useRamadanSummary } from "../../../components/prayer/useRamadanSummary";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SkyCard } from "../../../components/Sky";
import { radius, skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import type { RamadanDay } from "../../../domain/prayer/ramadanStatus";
import type { RouteProps } from "../../../models/routes";
import { FastingSwitches } from "../components/FastingSwitches";
import { HijriOffsetCard } from "../components/HijriOffsetCard";
import { PrayerSetupPrompt } from "../components/PrayerSetupPrompt";
import { RamadanTimetable } from "../components/RamadanTimetable";

export function RamadanScreen({
  navigation,
}: RouteProps<"Ramadan">): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth, formatDateWithYear } = useFormatter();
  const summary = useRamadanSummary();
  if (!summary?.day) {
    return (
      <Screen title={t("prayer.ramadan.title")} testID="ramadan-screen">
        <PrayerSetupPrompt />
      </Screen>
    );
  }

  const { status, day, isFastingAvailable, title, description } = summary;
  const { startDate, endDate } = status.month;
  const isEid = status.phase === "eidEve" || status.phase === "eid";
  return (
    <Screen
      title={t("prayer.ramadan.title")}
      subtitle={
        isEid
          ? undefined
          : `${formatDayAndMonth(startDate)} – ${formatDateWithYear(endDate)}`
      }
      testID="ramadan-screen"
    >
      <SkyCard
        phase={isEid ? "dawn" : "night"}
        style={styles.hero}
        testID="ramadan-summary"
      >
        <Row>
          <Fill>
            <AppText variant="titleLarge" color={skyColors.text}>
              {title}
            </AppText>
          </Fill>
          <Icon
            name="moon-waning-crescent"
            size={36}
            color={skyColors.accent}
          />
        </Row>
        {isEid ? (
          <AppText color={skyColors.mutedText}>{description}</AppText>
        ) : (
          <FastTimes day={day} />
        )}
      </SkyCard>
      {!isEid && <FastingSwitches status={status} />}
      <HijriOffsetCard />
      {!isEid && (
        <>
          <Card isList>
            <ListRow
              icon="briefcase-outline"
              category="work"
              title={t("prayer.ramadan.workHours")}
              description={t("prayer.ramadan.workHoursHint")}
              onPress={() => navigation.navigate("Schedule")}
              testID="ramadan-work-hours"
            />
          </Card>
          <SectionHeader title={t("prayer.ramadan.days")} />
          <RamadanTimetable isEditable={isFastingAvailable} />
        </>
      )}
    </Screen>
  );
}

function FastTimes({ day }: { day: RamadanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useAtomValue(currentDateAtom);
  const meals = [
    { slot: "suhoor", time: day.suhoorAt },
    { slot: "iftar", time: day.iftarAt },
  ] as const;
  return (
    <>
      <AppText color={skyColors.mutedText}>
        {t("prayer.ramadan.fastStart", {
          date: formatRelativeDate(day.date, today),
          time: formatTime(day.fajrAt),
        })}
      </AppText>
      <Row wraps gap="sm" style={styles.meals}>
        {meals.map(({ slot, time }) => (
          <View key={slot} accessible style={styles.meal}>
            <AppText color={skyColors.mutedText}>
              {t(`plan.slots.${slot}`)}
            </AppText>
            <TimeText
              time={time}
              variant="headlineMedium"
              color={skyColors.text}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: 20 },
  meals: { marginTop: spacing.md },
  meal: {
    flexGrow: 1,
    minWidth: "45%",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: skyColors.surface,
  },
});
