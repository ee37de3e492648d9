import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { LayoutAnimation } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { SegmentedControl } from "../../../components/SegmentedControl";
import { Sheet } from "../../../components/Sheet";
import { StepperRow } from "../../../components/StepperRow";
import { useIsMotionReduced } from "../../../components/useIsMotionReduced";
import { addLateness } from "../../../core/database/repositories/planRepository";
import { MINUTE_MS } from "../../../domain/time/units";
import type { DayPlan } from "../../../models/plan";

const PRESET_MINUTES = [15, 30, 60, 120];
const STEP_MIN = 5;
const MAX_LATENESS_MIN = 8 * 60;

interface LatenessSheetProps {
  plan: DayPlan;
  onClose: () => void;
}

export function LatenessSheet({
  plan: { date, work },
  onClose,
}: LatenessSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatShortDuration, formatTime } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const isMotionReduced = useIsMotionReduced();
  const now = useAtomValue(currentMinuteAtom);
  const [lateMin, setLateMin] = useState(30);
  const overtimeMin = work ? (now - work.endsAt) / MINUTE_MS : 0;

  function reportLateness(
    durationMin: number,
    reason: "reported" | "leftWork",
  ): void {
    if (!isMotionReduced) LayoutAnimation.easeInEaseOut();
    if (
      writeDatabase((database) =>
        addLateness(database, date, durationMin, reason),
      )
    )
      onClose();
  }

  return (
    <Sheet title={t("today.late.action")} onClose={onClose}>
      <AppText isMuted>{t("today.late.explanation")}</AppText>
      <SegmentedControl
        label={t("today.late.amount")}
        options={PRESET_MINUTES.map((value) => ({
          value,
          label: formatDuration(value),
        }))}
        value={lateMin}
        onChange={setLateMin}
        testID="late-preset"
      />
      <StepperRow
        label={t("today.late.amount")}
        value={lateMin}
        min={STEP_MIN}
        max={MAX_LATENESS_MIN}
        step={STEP_MIN}
        formatValue={formatShortDuration}
        onChange={setLateMin}
        testID="late-minutes"
      />
      <AppButton
        label={t("today.late.confirm")}
        isLarge
        onPress={() => reportLateness(lateMin, "reported")}
        testID="late-confirm"
      />
      {work && (
        <>
          <AppButton
            label={t("today.late.leftWork")}
            icon="briefcase-outline"
            variant="tonal"
            disabled={overtimeMin <= 0}
            onPress={() => reportLateness(overtimeMin, "leftWork")}
            testID="left-work"
          />
          <AppText variant="bodySmall" isMuted isCentered>
            {overtimeMin > 0
              ? t("today.late.overtime", {
                  duration: formatDuration(overtimeMin),
                })
              : t("today.late.shiftEnds", { time: formatTime(work.endsAt) })}
          </AppText>
        </>
      )}
    </Sheet>
  );
}
