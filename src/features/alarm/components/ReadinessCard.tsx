import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Icon, type IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { AlarmStatus } from "../../../models/wake";

const READINESS_ICONS: Record<AlarmStatus["readiness"], IconName> = {
  ready: "shield-check",
  mayBeQuiet: "volume-low",
  blocked: "alert",
  noAlarm: "alarm-off",
};

/** The next alarm as the OS holds it. */
export function ReadinessCard({ status }: { status: AlarmStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const { readiness, registeredWakes } = status;
  const wake = registeredWakes.at(0);

  return (
    <SkyCard phase="dawn" testID="readiness-card">
      {wake && (
        <>
          <SkyText isMuted>
            {t(`alarm.kinds.${wake.kind}`)}
            {" · "}
            {formatRelativeDate(toLocalDate(wake.dueAt), currentDate)}
          </SkyText>
          <TimeText
            time={wake.dueAt}
            variant="displayMedium"
            color={skyColors.text}
          />
        </>
      )}
      <Row gap="sm" style={styles.readiness}>
        <Icon name={READINESS_ICONS[readiness]} color={skyColors.accent} />
        <Fill>
          <SkyText variant="titleMedium">
            {t(`alarm.readiness.${readiness}`)}
          </SkyText>
        </Fill>
      </Row>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  readiness: { paddingVertical: spacing.xs },
});
