import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import {
  getDepartureMinute,
  getWakeMinute,
} from "../../../domain/schedule/workHours";
import { fromMinuteOfDay } from "../../../domain/time/localTime";
import type { Schedule } from "../../../models/schedule";
import type { LocalTime } from "../../../models/time";

interface WakePreviewProps {
  schedule: Schedule;
  dailyWakeTime: LocalTime;
}

export function WakePreview({
  schedule: { shifts, preparationMin },
  dailyWakeTime,
}: WakePreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  if (shifts.length === 0) {
    return (
      <WakeTimeCard
        label={t("onboarding.work.wakeEveryDay")}
        time={dailyWakeTime}
        caption={t("onboarding.work.noWorkDays")}
      />
    );
  }
  const [earliestShift] = [...shifts].sort(
    (first, second) =>
      getWakeMinute(first, preparationMin) -
      getWakeMinute(second, preparationMin),
  );
  const wakeMinute = getWakeMinute(earliestShift, preparationMin);
  return (
    <WakeTimeCard
      label={t(
        shifts.length === 1
          ? "onboarding.work.wakeOnWorkDays"
          : "onboarding.work.earliestWake",
      )}
      time={fromMinuteOfDay(wakeMinute)}
      caption={t("onboarding.work.beforeLeaving", {
        duration: formatDuration(
          getDepartureMinute(earliestShift) - wakeMinute,
        ),
      })}
    />
  );
}

interface WakeTimeCardProps {
  label: string;
  time: LocalTime;
  caption: string;
}

function WakeTimeCard({ label, time, caption }: WakeTimeCardProps): ReactNode {
  return (
    <SkyCard
      phase="dawn"
      style={styles.card}
      accessible
      aria-live="polite"
      testID="wake-preview"
    >
      <Row>
        <Fill>
          <SkyText isMuted>{label}</SkyText>
          <TimeText time={time} color={skyColors.text} />
          <SkyText isMuted>{caption}</SkyText>
        </Fill>
        <Icon name="alarm" size={56} color={skyColors.accent} />
      </Row>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: "auto" },
});
