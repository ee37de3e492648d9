import { atom, useStore } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { useServices } from "../../../atoms/services";
import { mathLevelAtom } from "../../../atoms/wake";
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
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import { AnswerField } from "./AnswerField";
import { ExpressionText } from "./ExpressionText";
import { Keypad } from "./Keypad";
import { StepCaption } from "./StepCaption";
import { StepScreen } from "./StepScreen";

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
  const isShort = useIsShortWindow();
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
        <StepCaption variant={isShort ? "bodyMedium" : "titleSmall"}>
          {prompt}
        </StepCaption>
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
        <StepCaption>
          {attempt.isRetry ? t("alarm.math.wrong") : "\u00a0"}
        </StepCaption>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.xs },
  expression: { fontFamily: fontFamilies.semiBold },
});
