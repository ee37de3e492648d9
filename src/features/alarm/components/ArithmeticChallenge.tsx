import { atom, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import { useServices } from "../../../atoms/services";
import { mathLevelAtom } from "../../../atoms/wake";
import { SkyText } from "../../../components/SkyText";
import {
  fontFamilies,
  skyColors,
  spacing,
} from "../../../components/theme/tokens";
import {
  type ArithmeticProblem,
  createProblem,
  getEffectiveLevel,
  MAX_ANSWER_LENGTH,
} from "../../../domain/wake/arithmetic";
import { useIsShort } from "../hooks/useIsShort";
import { AnswerField } from "./AnswerField";
import { ExpressionText } from "./ExpressionText";
import { Keypad } from "./Keypad";
import { StepScreen } from "./StepScreen";

/** The height that the step needs at a font scale of 1. */
const MIN_WINDOW_HEIGHT = 568;

interface ArithmeticChallengeProps {
  header: ReactNode;
  message: string;
  prompt: string;
  /** The wrong answers given for this wake before the component mounted. */
  initialWrongAnswerCount?: number;
  onAnswer: (isCorrect: boolean) => void;
  testID: string;
}

/** A problem with its keypad. Every answer, right or wrong, brings a new problem. */
export function ArithmeticChallenge({
  prompt,
  initialWrongAnswerCount = 0,
  onAnswer,
  ...screenProps
}: ArithmeticChallengeProps): ReactNode {
  const { t } = useTranslation();
  const { getRandom } = useServices();
  const store = useStore();
  const isShort = useIsShort();
  // Larger captions would push the problem behind the keypad.
  const maxFontScale = Math.max(
    1,
    useWindowDimensions().height / MIN_WINDOW_HEIGHT,
  );
  const [answerAtom] = useState(() => atom(""));
  const [attempt, setAttempt] = useState(() => ({
    problem: createNextProblem(initialWrongAnswerCount),
    wrongAnswerCount: initialWrongAnswerCount,
    isRetry: false,
  }));

  function createNextProblem(
    wrongAnswerCount: number,
    previous?: ArithmeticProblem,
  ): ArithmeticProblem {
    const level = getEffectiveLevel(store.get(mathLevelAtom), wrongAnswerCount);
    return createProblem(level, getRandom, previous);
  }

  function submitAnswer(): void {
    const answer = store.get(answerAtom);
    if (answer === "") return;
    const isRetry = Number(answer) !== attempt.problem.answer;
    const wrongAnswerCount = attempt.wrongAnswerCount + Number(isRetry);
    const problem = createNextProblem(wrongAnswerCount, attempt.problem);
    store.set(answerAtom, "");
    setAttempt({ problem, wrongAnswerCount, isRetry });
    onAnswer(!isRetry);
    if (isRetry)
      AccessibilityInfo.announceForAccessibility(
        `${t("alarm.math.wrong")} ${problem.expression}`,
      );
  }

  return (
    <StepScreen
      {...screenProps}
      maxMessageFontScale={maxFontScale}
      footer={
        <Keypad
          onDigit={(digit) =>
            store.set(answerAtom, (answer) =>
              (answer + digit).slice(0, MAX_ANSWER_LENGTH),
            )
          }
          onDelete={() =>
            store.set(answerAtom, (answer) => answer.slice(0, -1))
          }
          onSubmit={submitAnswer}
        />
      }
    >
      <View style={styles.problem}>
        <SkyText
          isCentered
          variant={isShort ? "bodyMedium" : "titleSmall"}
          maxFontSizeMultiplier={maxFontScale}
        >
          {prompt}
        </SkyText>
        <ExpressionText
          expression={attempt.problem.expression}
          variant={isShort ? "displaySmall" : "displayMedium"}
          color={skyColors.text}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.expression}
          testID="math-problem"
        />
        <AnswerField
          answerAtom={answerAtom}
          rejectionCount={attempt.isRetry ? attempt.wrongAnswerCount : 0}
        />
        <SkyText isCentered maxFontSizeMultiplier={maxFontScale}>
          {attempt.isRetry ? t("alarm.math.wrong") : "\u00a0"}
        </SkyText>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.xs },
  expression: { fontFamily: fontFamilies.semiBold },
});
