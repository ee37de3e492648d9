import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AlreadyUpButton } from "../../../components/alarm/AlreadyUpButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Row";
import { BedtimeOptions } from "../../../components/sleep/BedtimeOptions";
import { SleepNowButton } from "../../../components/sleep/SleepNowButton";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { toLocalDate } from "../../../domain/time/localDate";
import { HOUR_MS } from "../../../domain/time/units";
import type { DayPlan } from "../../../models/plan";
import { upcomingAlarmsAtom } from "../atoms";
import { ReadinessRow } from "./ReadinessRow";

const SAME_NIGHT_MS = 12 * HOUR_MS;
const MIN_SUMMARY_WIDTH = 110;

/** The screen on which the user changes each kind of alarm. */
const ROUTE_BY_ALARM_KIND = {
  work: "UpcomingDays",
  dayOff: "UpcomingDays",
  suhoor: "Ramadan",
  fajr: "PrayerSettings",
  sleepNow: "SleepNow",
  test: "AlarmCheck",
} as const;

export function NextWakeCard({ plan }: { plan: DayPlan }): ReactNode {
  return (
    <Card style={styles.card} testID="next-wake">
      <Row wraps gap="sm">
        <NextAlarmSummary />
        <SleepNowButton testID="sleep-now" />
      </Row>
      <BedtimeOptions plan={plan} />
      <AlreadyUpButton />
      <ReadinessRow />
    </Card>
  );
}

function NextAlarmSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormatter();
  const navigation = useNavigation();
  const currentDate = useAtomValue(currentDateAtom);
  const { fontScale } = useWindowDimensions();
  const [alarm, followingAlarm] = useAtomValue(upcomingAlarmsAtom);

  function describeAlarm({ kind, dueAt }: typeof alarm): string {
    const name =
      kind === "work" || kind === "dayOff"
        ? t("today.alarm.name")
        : t(`alarm.kinds.${kind}`);
    return t("today.alarm.at", { name, time: formatTime(dueAt) });
  }

  return (
    <Touchable
      onPress={() =>
        navigation.navigate(ROUTE_BY_ALARM_KIND[alarm?.kind ?? "work"])
      }
      accessibilityHint={t("today.alarm.change")}
      style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      testID="next-alarm"
    >
      <AppText variant="titleMedium">
        {alarm ? describeAlarm(alarm) : t("today.alarm.none")}
      </AppText>
      <Row gap="xs">
        <AppText variant="bodySmall" isMuted style={styles.day}>
          {alarm
            ? formatRelativeDate(toLocalDate(alarm.dueAt), currentDate)
            : t("today.alarm.set")}
        </AppText>
        <Icon name="pencil-outline" size={15} />
      </Row>
      {followingAlarm && followingAlarm.dueAt - alarm.dueAt < SAME_NIGHT_MS && (
        <AppText variant="bodySmall" isMuted>
          {t("today.alarm.then", { alarm: describeAlarm(followingAlarm) })}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 0 },
  day: { flexShrink: 1 },
  summary: {
    flexGrow: 1,
    flexShrink: 1,

    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
});
