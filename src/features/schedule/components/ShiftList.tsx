import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { listShiftWeekdays } from "../../../domain/schedule/scheduleEdits";
import { calculateWakeTime } from "../../../domain/schedule/workHours";
import type { WorkShift } from "../../../models/schedule";
import { rosterAtom, scheduleTextAtom } from "../atoms";
import { getShiftStyle } from "../shiftStyle";

export function ShiftList(): ReactNode {
  const { t } = useTranslation();
  const { formatShortWeekday, formatTime } = useFormatter();
  const navigation = useNavigation();
  const { schedule } = useAtomValue(rosterAtom).inputs;
  const text = useAtomValue(scheduleTextAtom);
  const { shifts, pattern, preparationMin } = schedule;
  const isWeekly = pattern.kind === "weekly";
  const openEditor = (shiftId: number | null): void =>
    navigation.navigate("ShiftEditor", { shiftId, showsWeekdays: isWeekly });

  function describeShift(shift: WorkShift): string {
    const wake = t("schedule.shifts.wake", {
      time: formatTime(calculateWakeTime(shift, preparationMin)),
    });
    const weekdays = listShiftWeekdays(schedule, shift.id)
      .map(formatShortWeekday)
      .join(t("common.listSeparator"));
    return [weekdays, shift.name && text.formatHours(shift), wake]
      .filter(Boolean)
      .join("\n");
  }

  return (
    <ListSection
      title={t("schedule.shifts.title")}
      action={{
        label: t("schedule.shifts.add"),
        icon: "plus",
        onPress: () => openEditor(null),
        testID: "add-shift",
      }}
    >
      {shifts.length === 0 && (
        <ListRow
          icon="briefcase-outline"
          category="work"
          title={t("schedule.shifts.emptyTitle")}
          description={t("schedule.shifts.emptyMessage")}
          onPress={() => openEditor(null)}
          testID="no-shifts"
        />
      )}
      {shifts.map((shift) => (
        <ListRow
          key={shift.id}
          {...getShiftStyle(shifts, shift)}
          title={text.getShiftTitle(shift)}
          description={describeShift(shift)}
          onPress={() => openEditor(shift.id)}
          testID={`shift-${shift.id}`}
        />
      ))}
      <ListRow
        icon="repeat"
        title={
          isWeekly
            ? t("schedule.pattern.repeatsWeekly")
            : t("schedule.pattern.repeatsEvery", {
                count: pattern.shiftIds.length,
              })
        }
        description={t("schedule.pattern.rowHint")}
        onPress={() => navigation.navigate("PatternEditor")}
        testID="edit-pattern"
      />
    </ListSection>
  );
}
