import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { BedtimeOptions } from "../../../components/sleep/BedtimeOptions";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { DayPlan } from "../../../models/plan";

export function BedtimeCard({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const { wakeAt } = plan.sleep;
  return (
    <SkyCard phase="night">
      <Row>
        <Fill>
          <AppText color={skyColors.mutedText}>
            {t("sleep.bedtime.nextWake", {
              day: formatRelativeDate(toLocalDate(wakeAt), currentDate),
            })}
          </AppText>
          <TimeText time={wakeAt} color={skyColors.text} />
        </Fill>
        <Icon name="weather-night" size={56} color={skyColors.accent} />
      </Row>
      <AppText
        variant="bodySmall"
        color={skyColors.mutedText}
        style={styles.hint}
      >
        {t("sleep.bedtime.hint")}
      </AppText>
      <BedtimeOptions plan={plan} isOnSky />
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.sm },
});
