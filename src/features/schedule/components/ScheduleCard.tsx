import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { FeatureCard } from "../../../components/FeatureCard";
import { listDates } from "../../../domain/time/localDate";
import { rosterAtom, scheduleTextAtom } from "../atoms";

export function ScheduleCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const roster = useAtomValue(rosterAtom);
  const text = useAtomValue(scheduleTextAtom);
  const lines = listDates(useAtomValue(currentDateAtom), 2).map((date) =>
    t("schedule.card.day", {
      day: text.formatRelativeDate(date),
      work: text.describeWork(roster, date),
    }),
  );
  return (
    <FeatureCard
      icon="calendar-month-outline"
      category="work"
      title={t("schedule.title")}
      summary={
        roster.inputs.schedule.shifts.length > 0
          ? lines.join("\n")
          : t("schedule.card.empty")
      }
      isWide
      onPress={() => navigation.navigate("Schedule")}
      testID="schedule-card"
    />
  );
}
