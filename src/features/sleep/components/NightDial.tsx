import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { DayDial } from "../../../components/DayDial";
import { Icon } from "../../../components/Icon";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { skyColors } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import { getMinuteOfDay } from "../../../domain/time/localTime";
import type { LocalTime } from "../../../models/time";

interface NightDialProps {
  bedTime: LocalTime;
  sleepMin: number;
}

/** A sleep as an arc of the 24-hour dial, around its duration. */
export function NightDial({ bedTime, sleepMin }: NightDialProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatShortDuration } = useFormatter();
  const isCompact = useIsCompact();
  const startMinuteOfDay = getMinuteOfDay(bedTime);
  return (
    <SkyCard phase="night" aria-live="polite" style={styles.card}>
      <DayDial
        segments={[
          { category: "sleep", startMinuteOfDay, durationMin: sleepMin },
        ]}
        markerMinuteOfDay={startMinuteOfDay + sleepMin}
        size={isCompact ? 160 : 232}
        summary={`${t("sleep.log.total")} ${formatDuration(sleepMin)}`}
      >
        <Icon
          name="weather-night"
          size={isCompact ? 24 : 36}
          color={skyColors.accent}
        />
        <SkyText
          variant={isCompact ? "titleMedium" : "headlineMedium"}
          maxFontSizeMultiplier={1.1}
        >
          {formatShortDuration(sleepMin)}
        </SkyText>
        <SkyText variant="bodySmall" isMuted maxFontSizeMultiplier={1.1}>
          {t("sleep.log.total")}
        </SkyText>
      </DayDial>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
});
