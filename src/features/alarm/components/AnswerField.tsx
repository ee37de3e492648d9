import { type Atom, useAtomValue } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { LeftToRight } from "../../../components/LeftToRight";
import { SkyText } from "../../../components/SkyText";
import { radius, skyColors, spacing } from "../../../components/theme/tokens";
import { useIsMotionReduced } from "../../../components/useIsMotionReduced";
import { useIsShortWindow } from "../hooks/useIsShortWindow";

const SHAKE_DURATION_MS = 360;
const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.2, 0.4, 0.6, 0.8, 1],
  outputRange: [0, -12, 10, -7, 4, 0],
};

interface AnswerFieldProps {
  answerAtom: Atom<string>;
  /** Each increase shakes the field. */
  rejectionCount: number;
}

export function AnswerField({
  answerAtom,
  rejectionCount,
}: AnswerFieldProps): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useIsMotionReduced();
  const height = useIsShortWindow() ? 50 : 60;

  useEffect(() => {
    if (rejectionCount === 0 || isMotionReduced) return;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: SHAKE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [isMotionReduced, progress, rejectionCount]);

  const translateX = progress.interpolate(SHAKE_KEYFRAMES);
  return (
    <Animated.View style={{ transform: [{ translateX }] }}>
      <LeftToRight style={[styles.field, { height }]}>
        <AnswerText answerAtom={answerAtom} />
        <View style={styles.caret} />
      </LeftToRight>
    </Animated.View>
  );
}

/** The only subscriber of the answer, so a key press renders nothing else. */
function AnswerText({ answerAtom }: { answerAtom: Atom<string> }): ReactNode {
  return (
    <SkyText
      isCentered
      variant="displaySmall"
      aria-live="polite"
      testID="math-answer"
    >
      {useAtomValue(answerAtom)}
    </SkyText>
  );
}

const styles = StyleSheet.create({
  field: {
    width: 230,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: skyColors.well,
  },
  caret: { width: 2, height: 32, backgroundColor: skyColors.accent },
});
