import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { Icon } from "../../../components/Icon";
import { TimePickerSheet } from "../../../components/pickers/TimePickerSheet";
import { Fill, Row } from "../../../components/Row";
import { getSkyPhase, SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import { toLocalDate } from "../../../domain/time/localDate";
import { toLocalTime } from "../../../domain/time/localTime";
import type { WakingPeriod } from "../../../models/schedule";
import { scheduleTextAtom } from "../atoms";
import { useDateEdits } from "../hooks/useDateEdits";

export function NextAlarmCard({
  period: { date, alarmAt, work },
}: {
  period: WakingPeriod;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const text = useAtomValue(scheduleTextAtom);
  const { setAlarmOn, setWakeTime, findWakeTimeError } = useDateEdits(date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <SkyCard phase={getSkyPhase(alarmAt)}>
      <Row accessible aria-live="polite" testID="next-alarm">
        <Fill>
          <SkyText isMuted>
            {t("schedule.upcoming.nextAlarm", {
              day: text.formatRelativeDate(toLocalDate(alarmAt)),
            })}
          </SkyText>
          <TimeText
            time={alarmAt}
            variant="displayMedium"
            color={skyColors.text}
          />
          <SkyText isMuted>
            {work
              ? t("schedule.upcoming.workStarts", {
                  time: formatTime(work.startsAt),
                })
              : t("schedule.dayOff")}
          </SkyText>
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
        <TimePickerSheet
          title={t("schedule.date.wakeTimeOnce")}
          initialTime={toLocalTime(alarmAt)}
          findError={findWakeTimeError}
          onConfirm={setWakeTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.md },
  button: { flexGrow: 1 },
  secondaryButton: { backgroundColor: skyColors.well },
});
