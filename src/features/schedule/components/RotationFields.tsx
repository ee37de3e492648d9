import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/Chip";
import { ChipGroup } from "../../../components/ChipGroup";
import { DateRow } from "../../../components/pickers/DateRow";
import { StepperRow } from "../../../components/StepperRow";
import { spacing } from "../../../components/theme/tokens";
import {
  PLANNING_MONTH_COUNT,
  ROTATION_DAY_COUNT,
} from "../../../domain/schedule/defaults";
import {
  listPresetShiftIds,
  ROTATION_PRESETS,
} from "../../../domain/schedule/rotationPresets";
import { getPatternIndex } from "../../../domain/schedule/workPeriod";
import { getMonthRange } from "../../../domain/time/month";
import type { RotationPattern, WorkShift } from "../../../models/schedule";

interface RotationFieldsProps {
  rotation: RotationPattern;
  storedShifts: WorkShift[];
  onChange: (rotation: RotationPattern) => void;
}

export function RotationFields({
  rotation,
  storedShifts,
  onChange,
}: RotationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const currentDate = useAtomValue(currentDateAtom);

  function changeDayCount(dayCount: number): void {
    const shiftIds = Array.from(
      { length: dayCount },
      (_, index) => rotation.shiftIds[index] ?? null,
    );
    onChange({ ...rotation, shiftIds });
  }

  return (
    <>
      <ChipGroup aria-label={t("schedule.pattern.presetsLabel")}>
        {ROTATION_PRESETS.map((preset) => {
          const shiftIds = listPresetShiftIds(preset, storedShifts);
          return (
            <Chip
              key={preset}
              label={t(`schedule.pattern.presets.${preset}`)}
              isSelected={shiftIds.join() === rotation.shiftIds.join()}
              onPress={() => onChange({ ...rotation, shiftIds })}
              testID={`preset-${preset}`}
            />
          );
        })}
      </ChipGroup>
      <Card isList>
        <DateRow
          title={t("schedule.pattern.startDate")}
          date={rotation.startDate}
          allowedRange={{
            startDate: getMonthRange(currentDate, -PLANNING_MONTH_COUNT)
              .startDate,
            endDate: getMonthRange(currentDate, PLANNING_MONTH_COUNT).endDate,
          }}
          onChange={(startDate) => onChange({ ...rotation, startDate })}
          testID="rotation-start"
        />
        <View style={styles.stepper}>
          <StepperRow
            icon="repeat"
            label={t("schedule.pattern.length")}
            value={rotation.shiftIds.length}
            {...ROTATION_DAY_COUNT}
            step={1}
            formatValue={(count) => t("schedule.dayCount", { count })}
            onChange={changeDayCount}
            testID="rotation-length"
          />
          <AppText variant="bodySmall" isMuted>
            {t("schedule.pattern.todayPosition", {
              dayNumber: getPatternIndex(rotation, currentDate) + 1,
            })}
          </AppText>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
