import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { useRamadanSummary } from "../../../components/prayer/useRamadanSummary";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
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

  if (status.phase === "eidEve" || status.phase === "eid") {
    return (
      <Screen title={t("prayer.ramadan.title")} testID="ramadan-screen">
        <SkyCard phase="dawn" style={styles.eid} testID="ramadan-summary">
          <Icon name="star-crescent" size={96} color={skyColors.accent} />
          <SkyText variant="headlineLarge" role="heading" isCentered>
            {title}
          </SkyText>
          <SkyText isMuted isCentered>
            {description}
          </SkyText>
        </SkyCard>
        <HijriOffsetCard />
      </Screen>
    );
  }
  return (
    <Screen
      title={t("prayer.ramadan.title")}
      subtitle={`${formatDayAndMonth(startDate)} – ${formatDateWithYear(endDate)}`}
      testID="ramadan-screen"
    >
      <SkyCard phase="night" style={styles.hero} testID="ramadan-summary">
        <Row>
          <Fill>
            <SkyText variant="titleLarge">{title}</SkyText>
          </Fill>
          <Icon
            name="moon-waning-crescent"
            size={36}
            color={skyColors.accent}
          />
        </Row>
        <FastTimes day={day} />
      </SkyCard>
      <FastingSwitches status={status} />
      <HijriOffsetCard />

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
      <SkyText isMuted>
        {t("prayer.ramadan.fastStart", {
          date: formatRelativeDate(day.date, today),
          time: formatTime(day.fajrAt),
        })}
      </SkyText>
      <Row wraps gap="sm" style={styles.meals}>
        {meals.map(({ slot, time }) => (
          <View key={slot} accessible style={styles.meal}>
            <SkyText isMuted>{t(`plan.slots.${slot}`)}</SkyText>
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
  eid: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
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
