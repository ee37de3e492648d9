import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "../../../components/AppText";
import { useAppTheme } from "../../../components/theme/themes";
import { useSecondsUntil } from "../../../components/useSecondsUntil";
import { formatCountdown } from "../../../core/i18n/Formatter";
import {
  getCountdownEnd,
  getRemainingMs,
} from "../../../domain/focus/countdown";
import { SECOND_MS } from "../../../domain/time/units";
import type { Countdown } from "../../../models/focus";
import type { Timestamp } from "../../../models/time";

const SIZE = 204;
const STROKE_WIDTH = 11;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface CountdownRingProps {
  countdown: Countdown;
  now: Timestamp;
  caption: string;
}

/** Only the digits render each second. The arc follows them on the UI thread. */
export function CountdownRing({
  countdown,
  now,
  caption,
}: CountdownRingProps): ReactNode {
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const endsAt = getCountdownEnd(countdown);
  const totalSec = countdown.durationMin * 60;
  const remainingSec = Math.ceil(getRemainingMs(countdown, now) / SECOND_MS);
  const isExpired = remainingSec === 0;
  const progress = useSharedValue(remainingSec / totalSec);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    // A round cap would leave a dot at zero length.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={styles.ring}>
      <View style={[StyleSheet.absoluteFill, styles.startsAtTop]} aria-hidden>
        <Svg width={SIZE} height={SIZE}>
          <Circle
            {...RING}
            stroke={
              isExpired ? colors.tertiaryContainer : colors.surfaceVariant
            }
          />
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
            testID="countdown-arc"
          />
        </Svg>
      </View>
      {endsAt !== null && isFocused ? (
        <RunningDigits
          endsAt={endsAt}
          totalSec={totalSec}
          progress={progress}
        />
      ) : (
        <Digits
          remainingSec={remainingSec}
          totalSec={totalSec}
          progress={progress}
        />
      )}
      <AppText
        variant={isExpired ? "labelLarge" : "bodySmall"}
        color={isExpired ? colors.tertiary : colors.onSurfaceVariant}
        maxFontSizeMultiplier={1.3}
        aria-live="polite"
      >
        {caption}
      </AppText>
    </View>
  );
}

interface DigitsProps {
  totalSec: number;
  progress: SharedValue<number>;
}

function RunningDigits({
  endsAt,
  ...digitsProps
}: DigitsProps & { endsAt: Timestamp }): ReactNode {
  // Exceeds `totalSec` only if the clock was set back.
  const remainingSec = Math.min(useSecondsUntil(endsAt), digitsProps.totalSec);
  return <Digits remainingSec={remainingSec} {...digitsProps} />;
}

function Digits({
  remainingSec,
  totalSec,
  progress,
}: DigitsProps & { remainingSec: number }): ReactNode {
  // With reduced motion, withTiming applies its target at once.
  useEffect(
    () => progress.set(withTiming(remainingSec / totalSec)),
    [progress, remainingSec, totalSec],
  );

  return (
    <AppText
      variant="displayMedium"
      maxFontSizeMultiplier={1}
      role="timer"
      testID="countdown"
    >
      {formatCountdown(remainingSec).padStart("mm:ss".length, "0")}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  startsAtTop: { transform: [{ rotate: "-90deg" }] },
});
