import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ProgressRing } from "../../../components/ProgressRing";
import { SkyText } from "../../../components/SkyText";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { useSecondsUntil } from "../../../components/useSecondsUntil";
import { SECOND_MS } from "../../../domain/time/units";
import { getNextDeadline } from "../../../domain/wake/wakeDeadlines";
import type { WakeState } from "../../../models/wake";
import { useIsShortWindow } from "../hooks/useIsShortWindow";

/** Counts down the current phase of `state`. */
export function CountdownRing({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const deadline = getNextDeadline(state);
  const secondCount = useSecondsUntil(deadline);
  return (
    <View style={styles.container} accessible role="timer">
      <ProgressRing
        progress={(secondCount * SECOND_MS) / (deadline - state.phaseStartedAt)}
        size={useIsShortWindow() ? 216 : 248}
        strokeWidth={12}
        color={skyColors.accent}
        trackColor={skyColors.surface}
      >
        <SkyText isCentered variant="displayLarge" testID="countdown-seconds">
          {secondCount}
        </SkyText>
        <SkyText
          isCentered
          variant="titleSmall"
          maxFontSizeMultiplier={1.3}
          style={styles.unit}
        >
          {t("alarm.seconds", { count: secondCount })}
        </SkyText>
      </ProgressRing>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "center" },
  unit: { marginTop: -spacing.sm },
});
