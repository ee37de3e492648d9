import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { prayerSettingsAtom } from "../../../atoms/prayer";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { getSkyPhase, SkyCard } from "../../../components/Sky";
import { SkyHeadline } from "../../../components/SkyHeadline";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { getPrayerTitle } from "../../../core/i18n/planItemText";
import { calculatePrayerDay } from "../../../domain/prayer/prayerTimes";
import { MINUTE_MS } from "../../../domain/time/units";
import type { PrayerTime } from "../../../models/prayer";
import { SunArc } from "./SunArc";

export function NextPrayerCard({
  nextPrayer,
}: {
  nextPrayer: PrayerTime;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const now = useAtomValue(currentMinuteAtom);
  const day = calculatePrayerDay(
    useAtomValue(prayerSettingsAtom),
    nextPrayer.date,
  );
  const remainingMin = (nextPrayer.time - now) / MINUTE_MS;
  return (
    <SkyCard phase={getSkyPhase(now)} style={styles.card} testID="next-prayer">
      <Row>
        <Fill accessible>
          <SkyText isMuted>
            {remainingMin === 0
              ? t("prayer.now")
              : t("prayer.next", { duration: formatDuration(remainingMin) })}
          </SkyText>
          <SkyHeadline
            title={getPrayerTitle(nextPrayer.name, nextPrayer.time, t)}
            time={nextPrayer.time}
          />
        </Fill>
        {nextPrayer.name === "fajr" && (
          <Icon name="weather-night" size={40} color={skyColors.accent} />
        )}
      </Row>
      {day && <SunArc times={day.times} now={now} />}
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
});
