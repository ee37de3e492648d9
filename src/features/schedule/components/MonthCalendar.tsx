import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { PeriodPager } from "../../../components/PeriodPager";
import { spacing } from "../../../components/theme/tokens";
import { PLANNING_MONTH_COUNT } from "../../../domain/schedule/defaults";
import { isOnLeave } from "../../../domain/schedule/workPeriod";
import {
  getWeekday,
  listRangeDates,
  toNoonDate,
} from "../../../domain/time/localDate";
import { getMonthRange } from "../../../domain/time/month";
import type { LocalDate } from "../../../models/time";
import { rosterAtom, scheduleTextAtom } from "../atoms";
import { LEAVE_ICON } from "../shiftStyle";
import { DateSheet } from "./DateSheet";
import { DayGrid } from "./DayGrid";
import { ShiftCell } from "./ShiftCell";

export function MonthCalendar(): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const [monthOffset, setMonthOffset] = useState(0);
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const { startDate, endDate } = getMonthRange(currentDate, monthOffset);
  const month = toNoonDate(startDate);
  const cells = listRangeDates({ startDate, endDate }).map((date) => (
    <CalendarDay
      key={date}
      date={date}
      currentDate={currentDate}
      onPress={() => setOpenDate(date)}
    />
  ));

  return (
    <Card style={styles.card}>
      <PeriodPager
        title={`${formatMonth(month.getMonth())} ${month.getFullYear()}`}
        subtitle={t("schedule.calendar.hint")}
        previousAction={{
          label: t("schedule.calendar.previousMonth"),
          disabled: monthOffset === 0,
          onPress: () => setMonthOffset(monthOffset - 1),
          testID: "previous-month",
        }}
        nextAction={{
          label: t("schedule.calendar.nextMonth"),
          disabled: monthOffset === PLANNING_MONTH_COUNT,
          onPress: () => setMonthOffset(monthOffset + 1),
          testID: "next-month",
        }}
      />
      <DayGrid
        showsWeekdays
        cells={[...Array(getWeekday(startDate)).fill(null), ...cells]}
      />
      {openDate && (
        <DateSheet date={openDate} onClose={() => setOpenDate(null)} />
      )}
    </Card>
  );
}

interface CalendarDayProps {
  date: LocalDate;
  currentDate: LocalDate;
  onPress: () => void;
}

function CalendarDay({
  date,
  currentDate,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const roster = useAtomValue(rosterAtom);
  const text = useAtomValue(scheduleTextAtom);
  const dayNumber = toNoonDate(date).getDate();

  // A past date shows no shift, because the pattern may have been different then.
  if (date < currentDate) {
    return (
      <AppText
        isMuted
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.pastDay}
      >
        {dayNumber}
      </AppText>
    );
  }

  const { schedule, leaves, overrides } = roster.inputs;
  const period = roster.getWakingPeriod(date);
  const { work, isAlarmOn } = period;
  const isChanged = overrides.some((override) => override.date === date);
  const workIcon = isAlarmOn ? undefined : "alarm-off";
  const dayOffIcon = isOnLeave(leaves, date) ? LEAVE_ICON : undefined;
  const labelParts = [
    `${formatWeekday(getWeekday(date))} ${dayNumber}`,
    text.describeWork(roster, date),
    work?.shift.name,
    text.describeAlarm(period),
    isChanged && t("schedule.calendar.changed"),
  ];
  return (
    <ShiftCell
      dayNumber={dayNumber}
      shift={work?.shift ?? null}
      shifts={schedule.shifts}
      icon={work ? workIcon : dayOffIcon}
      label={labelParts.filter(Boolean).join(t("common.listSeparator"))}
      isToday={date === currentDate}
      isChanged={isChanged}
      onPress={onPress}
      testID={`date-${date}`}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },

  pastDay: { paddingVertical: 4.5 },
});
