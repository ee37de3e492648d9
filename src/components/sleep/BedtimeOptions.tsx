import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../atoms/clock";
import { useFormatter } from "../../atoms/i18n";
import type { DayPlan } from "../../models/plan";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Fill, Row } from "../Row";
import { useAppTheme } from "../theme/themes";
import { radius, skyColors, spacing } from "../theme/tokens";
import { findUpcomingNap } from "./findUpcomingNap";
import { TimeOption } from "./TimeOption";
import { useSaveBedtime } from "./useSaveBedtime";

interface BedtimeOptionsProps {
  plan: DayPlan;
  isOnSky?: boolean;
}

/** The suggested bedtimes or, when they do not apply to the next sleep, that sleep's times. */
export function BedtimeOptions({
  plan,
  isOnSky,
}: BedtimeOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const now = useAtomValue(currentMinuteAtom);
  const saveBedtime = useSaveBedtime(plan);
  const { sleep } = plan;
  const nap = findUpcomingNap(plan, now);
  const options = sleep.suggestions.map((suggestion) => ({
    ...suggestion,
    isAvailable: suggestion.isPossible && suggestion.bedAt >= now,
  }));

  if (nap) {
    const range = formatTimeRange(nap.plannedAt, nap.endsAt);
    return (
      <PlannedSleep
        label={t("sleep.bedtime.nap", { range })}
        isOnSky={isOnSky}
      />
    );
  }
  if (!options.some(({ isAvailable }) => isAvailable)) {
    if (sleep.bedAt === sleep.wakeAt) return null;
    const range = formatTimeRange(sleep.bedAt, sleep.wakeAt);
    return (
      <PlannedSleep
        label={t("sleep.bedtime.planned", { range })}
        isOnSky={isOnSky}
      />
    );
  }
  return (
    <View style={styles.options}>
      <AppText
        variant="bodySmall"
        isMuted
        color={isOnSky ? skyColors.mutedText : undefined}
      >
        {t(isOnSky ? "sleep.bedtime.hint" : "sleep.bedtime.label")}
      </AppText>
      <Row
        wraps
        gap="sm"
        role="radiogroup"
        aria-label={t("sleep.bedtime.label")}
      >
        {options.map(({ bedAt, cycleCount, isAvailable }) => (
          <TimeOption
            key={cycleCount}
            time={bedAt}
            caption={t("sleep.cycles", { count: cycleCount })}
            isSelected={bedAt === sleep.bedAt}
            isOnSky={isOnSky}
            disabled={!isAvailable}
            onPress={() => saveBedtime(bedAt)}
            testID={`bedtime-${cycleCount}`}
          />
        ))}
      </Row>
    </View>
  );
}

function PlannedSleep({
  label,
  isOnSky,
}: {
  label: string;
  isOnSky?: boolean;
}): ReactNode {
  const { categories } = useAppTheme();
  const { foreground, container } = isOnSky
    ? { foreground: skyColors.text, container: skyColors.surface }
    : categories.sleep;
  return (
    <Row
      gap="sm"
      style={[styles.planned, { backgroundColor: container }]}
      testID="planned-sleep"
    >
      <Icon name="bed-outline" size={20} color={foreground} />
      <Fill>
        <AppText variant="labelLarge" color={foreground}>
          {label}
        </AppText>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs },
  planned: { padding: spacing.md, borderRadius: radius.chip },
});
