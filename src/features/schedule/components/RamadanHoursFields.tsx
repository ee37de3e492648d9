import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { Card } from "../../../components/Card";
import { TimeField } from "../../../components/pickers/TimeField";
import { Row } from "../../../components/Row";
import { SwitchRow } from "../../../components/SwitchRow";
import { spacing } from "../../../components/theme/tokens";
import {
  applyRamadanHours,
  calculateWakeTime,
} from "../../../domain/schedule/workHours";
import type { WorkShift } from "../../../models/schedule";

interface RamadanHoursFieldsProps {
  shift: WorkShift;
  preparationMin: number;
  onChange: (shift: WorkShift) => void;
}

export function RamadanHoursFields({
  shift,
  preparationMin,
  onChange,
}: RamadanHoursFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const hours = applyRamadanHours(shift);
  const hasRamadanHours = shift.ramadanStartTime !== null;
  return (
    <Card isList>
      <SwitchRow
        icon="moon-waning-crescent"
        category="wake"
        title={t("schedule.editor.ramadanHours")}
        description={
          hasRamadanHours
            ? t("schedule.shifts.wake", {
                time: formatTime(calculateWakeTime(hours, preparationMin)),
              })
            : t("schedule.editor.ramadanHint")
        }
        isOn={hasRamadanHours}
        onChange={(isOn) =>
          onChange({
            ...shift,
            ramadanStartTime: isOn ? shift.startTime : null,
            ramadanEndTime: isOn ? shift.endTime : null,
          })
        }
        testID="ramadan-hours"
      />
      {hasRamadanHours && (
        <Row gap="sm" style={styles.times}>
          <TimeField
            label={t("schedule.editor.ramadanStart")}
            time={hours.startTime}
            onChange={(ramadanStartTime) =>
              onChange({ ...shift, ramadanStartTime })
            }
            isOnSurface
            testID="ramadan-start-time"
          />
          <TimeField
            label={t("schedule.editor.ramadanEnd")}
            time={hours.endTime}
            onChange={(ramadanEndTime) =>
              onChange({ ...shift, ramadanEndTime })
            }
            isOnSurface
            testID="ramadan-end-time"
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  times: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
