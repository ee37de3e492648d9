import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { ChipGroup } from "../../../components/ChipGroup";
import { SectionHeader } from "../../../components/SectionHeader";
import { spacing } from "../../../components/theme/tokens";
import { findShift } from "../../../domain/schedule/shifts";
import type { Schedule } from "../../../models/schedule";
import { scheduleTextAtom } from "../atoms";
import { getShiftStyle } from "../shiftStyle";
import { DayGrid } from "./DayGrid";
import { ShiftCell } from "./ShiftCell";

interface PatternGridProps {
  schedule: Schedule;
  onChange: (shiftIds: (number | null)[]) => void;
}

/** Pressing a day gives it the selected shift, or a day off if it already has that shift. */
export function PatternGrid({
  schedule: { shifts, pattern },
  onChange,
}: PatternGridProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const text = useAtomValue(scheduleTextAtom);
  const [chosenId, setChosenId] = useState<number | null>(null);
  const selectedId = (findShift(shifts, chosenId) ?? shifts[0])?.id ?? null;
  const isWeekly = pattern.kind === "weekly";

  function toggleDay(dayIndex: number): void {
    const shiftIds = [...pattern.shiftIds];
    shiftIds[dayIndex] = shiftIds[dayIndex] === selectedId ? null : selectedId;
    onChange(shiftIds);
  }

  const cells = pattern.shiftIds.map((shiftId, dayIndex) => {
    const shift = findShift(shifts, shiftId);
    return (
      <ShiftCell
        key={dayIndex}
        dayNumber={isWeekly ? undefined : dayIndex + 1}
        shift={shift}
        shifts={shifts}
        label={[
          text.getPatternDayName(pattern, dayIndex),
          shift ? text.formatHours(shift) : t("schedule.dayOff"),
          shift?.name,
        ]
          .filter(Boolean)
          .join(t("common.listSeparator"))}
        onPress={() => toggleDay(dayIndex)}
        testID={`pattern-day-${dayIndex}`}
      />
    );
  });

  return (
    <>
      <SectionHeader
        title={t("schedule.pattern.days")}
        action={{
          label: t("schedule.shifts.add"),
          icon: "plus",
          onPress: () =>
            navigation.navigate("ShiftEditor", {
              shiftId: null,
              showsWeekdays: false,
            }),
          testID: "pattern-add-shift",
        }}
      />
      <Card style={styles.card}>
        <AppText variant="bodySmall" isMuted style={styles.inset}>
          {t(
            shifts.length > 0
              ? "schedule.pattern.daysHint"
              : "schedule.pattern.noShifts",
          )}
        </AppText>
        {shifts.length > 0 && (
          <ChipGroup
            aria-label={t("schedule.shifts.title")}
            style={styles.inset}
          >
            {shifts.map((shift) => (
              <Chip
                key={shift.id}
                {...getShiftStyle(shifts, shift)}
                label={text.getShiftTitle(shift)}
                isSelected={shift.id === selectedId}
                onPress={() => setChosenId(shift.id)}
                testID={`pattern-shift-${shift.id}`}
              />
            ))}
          </ChipGroup>
        )}
        <DayGrid cells={cells} showsWeekdays={isWeekly} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.md },
  inset: { paddingHorizontal: spacing.xs },
});
