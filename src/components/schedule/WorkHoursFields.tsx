import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../atoms/i18n";
import { MAX_COMMUTE_MIN } from "../../domain/schedule/defaults";
import {
  calculateWakeTime,
  shouldOfferEarlyWake,
} from "../../domain/schedule/workHours";
import type { WorkHours } from "../../models/schedule";
import { Card } from "../Card";
import { FieldError } from "../FieldError";
import { Footnote } from "../Footnote";
import { TimeField } from "../pickers/TimeField";
import { TimeRow } from "../pickers/TimeRow";
import { Row } from "../Row";
import { StepperRow } from "../StepperRow";
import { SwitchRow } from "../SwitchRow";
import { useAppTheme } from "../theme/themes";
import { spacing } from "../theme/tokens";

const SUGGESTED_EARLY_WAKE_TIME = "09:00";

interface WorkHoursFieldsProps<Hours extends WorkHours> {
  hours: Hours;
  preparationMin: number;
  onChange: (hours: Hours) => void;
  /** Set inside a sheet. */
  isOnSurface?: boolean;
}

export function WorkHoursFields<Hours extends WorkHours>({
  hours,
  preparationMin,
  onChange,
  isOnSurface,
}: WorkHoursFieldsProps<Hours>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTime } = useFormatter();

  const { startTime, endTime, commuteMin, earlyWakeTime } = hours;
  const cardStyle = isOnSurface && { backgroundColor: colors.background };
  const calculatedWakeTime = calculateWakeTime(
    { ...hours, earlyWakeTime: null },
    preparationMin,
  );
  const changeHours = (changes: Partial<WorkHours>): void =>
    onChange({ ...hours, ...changes });

  return (
    <>
      <Row>
        <TimeField
          label={t("onboarding.hours.start")}
          time={startTime}
          onChange={(time) => changeHours({ startTime: time })}
          isOnSurface={isOnSurface}
          testID="start-time"
        />
        <TimeField
          label={t("onboarding.hours.end")}
          time={endTime}
          onChange={(time) => changeHours({ endTime: time })}
          isOnSurface={isOnSurface}
          testID="end-time"
        />
      </Row>
      {startTime === endTime && (
        <FieldError message={t("onboarding.hours.equalTimes")} />
      )}
      {endTime < startTime && (
        <Footnote>{t("onboarding.hours.endsNextDay")}</Footnote>
      )}

      <Card style={[styles.commute, cardStyle]}>
        <StepperRow
          icon="car-outline"
          category="work"
          label={t("onboarding.hours.commute")}
          value={commuteMin}
          min={0}
          max={MAX_COMMUTE_MIN}
          step={5}
          formatValue={(minutes) => t("common.duration.minutes", { minutes })}
          onChange={(minutes) => changeHours({ commuteMin: minutes })}
          testID="commute"
        />
      </Card>

      {(earlyWakeTime !== null ||
        shouldOfferEarlyWake(hours, preparationMin)) && (
        <Card isList style={cardStyle}>
          <SwitchRow
            title={t("onboarding.hours.earlyWake")}
            description={t("onboarding.hours.earlyWakeHint", {
              time: formatTime(calculatedWakeTime),
            })}
            isOn={earlyWakeTime !== null}
            onChange={(isOn) =>
              changeHours({
                earlyWakeTime: isOn ? SUGGESTED_EARLY_WAKE_TIME : null,
              })
            }
            testID="early-wake"
          />
          {earlyWakeTime !== null && (
            <TimeRow
              title={t("onboarding.hours.earlyWakeTime")}
              description={
                calculateWakeTime(hours, preparationMin) === earlyWakeTime
                  ? undefined
                  : t("onboarding.hours.earlyWakeIgnored", {
                      time: formatTime(calculatedWakeTime),
                    })
              }
              time={earlyWakeTime}
              onChange={(time) => changeHours({ earlyWakeTime: time })}
              testID="early-wake-time"
            />
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  commute: { paddingVertical: spacing.md },
});
