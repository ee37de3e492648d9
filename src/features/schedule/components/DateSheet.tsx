import { useAtomValue } from "jotai";
import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { TimeRow } from "../../../components/pickers/TimeRow";
import { RadioRow } from "../../../components/RadioRow";
import { Sheet } from "../../../components/Sheet";
import { SwitchRow } from "../../../components/SwitchRow";
import { spacing } from "../../../components/theme/tokens";
import { toLocalTime } from "../../../domain/time/localTime";
import type { LocalDate } from "../../../models/time";
import { rosterAtom, scheduleTextAtom } from "../atoms";
import { useDateEdits } from "../hooks/useDateEdits";
import { getShiftStyle } from "../shiftStyle";

interface DateSheetProps {
  date: LocalDate;
  onClose: () => void;
}

/** Changes one date's shift, wake time or alarm. Each change is stored at once. */
export function DateSheet({ date, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();

  const { formatDate } = useFormatter();
  const roster = useAtomValue(rosterAtom);
  const text = useAtomValue(scheduleTextAtom);
  const { setShift, setWakeTime, findWakeTimeError, setAlarmOn, resetDate } =
    useDateEdits(date);

  const { schedule, overrides } = roster.inputs;
  const { work, alarmAt, isAlarmOn } = roster.getWakingPeriod(date);

  return (
    <Sheet
      title={formatDate(date)}
      isList
      onClose={onClose}
      footer={
        overrides.some((override) => override.date === date) && (
          <AppButton
            label={t("schedule.date.reset")}
            variant="tonal"
            onPress={() => resetDate() && onClose()}
            testID="reset-date"
          />
        )
      }
      testID="date-sheet"
    >
      <TimeRow
        icon="weather-sunset-up"
        category="wake"
        title={t("schedule.date.wakeTime")}
        time={toLocalTime(alarmAt)}
        findError={findWakeTimeError}
        onChange={setWakeTime}
        testID="date-wake-time"
      />
      <SwitchRow
        icon="alarm"
        category="wake"
        title={t("schedule.date.alarm")}
        isOn={isAlarmOn}
        onChange={setAlarmOn}
        testID="date-alarm"
      />
      <Divider style={styles.divider} />
      <View role="radiogroup" aria-label={t("schedule.shifts.title")}>
        {[...schedule.shifts, null].map((shift) => (
          <RadioRow
            key={shift?.id ?? "off"}
            {...getShiftStyle(schedule.shifts, shift)}
            title={text.getShiftTitle(shift)}
            description={shift?.name ? text.formatHours(shift) : undefined}
            isSelected={shift?.id === work?.shift.id}
            onSelect={() => setShift(shift?.id ?? null) && onClose()}
            testID={`date-shift-${shift?.id ?? "off"}`}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
