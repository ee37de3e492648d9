import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentDateAtom, currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { BedtimeOptions } from "../../../components/sleep/BedtimeOptions";
import { findUpcomingNap } from "../../../components/sleep/findUpcomingNap";
import { skyColors } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import { toLocalDate } from "../../../domain/time/localDate";
import type { DayPlan } from "../../../models/plan";

export function BedtimeCard({ plan }: { plan: DayPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const now = useAtomValue(currentMinuteAtom);
  const wakeAt = findUpcomingNap(plan, now)?.endsAt ?? plan.sleep.wakeAt;
  return (
    <SkyCard phase="night" style={styles.card}>
      <Row>
        <Fill>
          <SkyText isMuted>
            {t("sleep.bedtime.nextWake", {
              day: formatRelativeDate(toLocalDate(wakeAt), currentDate),
            })}
          </SkyText>
          <TimeText time={wakeAt} color={skyColors.text} />
        </Fill>
        <Icon name="weather-night" size={56} color={skyColors.accent} />
      </Row>

      <BedtimeOptions plan={plan} isOnSky />
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 20 },
});
