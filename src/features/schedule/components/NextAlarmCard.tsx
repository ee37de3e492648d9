import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { getSkyPhase, SkyCard } from "../../../components/Sky";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { WakingPeriod } from "../../../models/schedule";
import { scheduleTextAtom } from "../atoms";
import { useDateEdits } from "../hooks/useDateEdits";
import { WakeTimeSheet } from "./WakeTimeSheet";

export function NextAlarmCard({
  period: { date, alarmAt, work },
}: {
  period: WakingPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const text = useAtomValue(scheduleTextAtom);
  const { setAlarmOn } = useDateEdits(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <SkyCard phase={getSkyPhase(alarmAt)}>
      <Row accessible aria-live="polite" testID="next-alarm">
        <Fill>
          <AppText color={skyColors.mutedText}>
            {t("schedule.upcoming.nextAlarm", {
              day: text.formatRelativeDate(toLocalDate(alarmAt)),
            })}
          </AppText>
          <TimeText
            time={alarmAt}
            variant="displayMedium"
            color={skyColors.text}
          />
          <AppText color={skyColors.mutedText}>
            {work
              ? t("schedule.upcoming.workStarts", {
                  time: formatTime(work.startsAt),
                })
              : t("schedule.dayOff")}
          </AppText>
        </Fill>
        <Icon name="alarm" size={56} color={skyColors.accent} />
      </Row>
      <Row wraps gap="sm" style={styles.actions}>
        <AppButton
          label={t("schedule.upcoming.change")}
          variant="sky"
          onPress={() => setIsPickerOpen(true)}
          style={styles.button}
          testID="change-next-alarm"
        />
        <AppButton
          label={t("schedule.upcoming.skip")}
          variant="skyText"
          onPress={() => setAlarmOn(false)}
          style={[styles.button, styles.secondaryButton]}
          testID="skip-next-alarm"
        />
      </Row>
      {isPickerOpen && (
        <WakeTimeSheet date={date} onClose={() => setIsPickerOpen(false)} />
      )}
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  button: { flexGrow: 1 },
  secondaryButton: { backgroundColor: skyColors.well },
});
