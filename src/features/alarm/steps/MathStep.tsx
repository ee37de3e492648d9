import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { useWakeDispatch } from "../../../atoms/wake";
import { skyColors, spacing } from "../../../components/theme/tokens";
import { TimeText } from "../../../components/TimeText";
import type { WakeState } from "../../../models/wake";
import { ArithmeticChallenge } from "../components/ArithmeticChallenge";
import { StepIndicator } from "../components/StepIndicator";
import { useIsShortWindow } from "../hooks/useIsShortWindow";

export function MathStep({ state }: { state: WakeState }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const currentMinute = useAtomValue(currentMinuteAtom);
  const isShort = useIsShortWindow();
  const { wake, backupCount, fallbackProblemCount } = state;
  const dispatch = useWakeDispatch(wake.id);

  function getMessage(): string {
    if (backupCount > 0) return t("alarm.backup.title");
    if (wake.workStartsAt === null) return t(`alarm.kinds.${wake.kind}`);
    return t("alarm.math.workStarts", { time: formatTime(wake.workStartsAt) });
  }

  return (
    <ArithmeticChallenge
      header={
        <>
          <StepIndicator state={state} />
          <TimeText
            time={currentMinute}
            variant={isShort ? "displayMedium" : "displayLarge"}
            color={skyColors.text}
            isCentered
            role="heading"
            style={!isShort && styles.time}
          />
        </>
      }
      message={getMessage()}
      prompt={
        fallbackProblemCount > 0
          ? t("alarm.math.remaining", { count: fallbackProblemCount })
          : t("alarm.math.prompt")
      }
      initialWrongAnswerCount={state.wrongAnswerCount}
      onAnswer={(isCorrect) =>
        dispatch({ type: isCorrect ? "correctAnswer" : "wrongAnswer" })
      }
      testID="wake-math-screen"
    />
  );
}

const styles = StyleSheet.create({
  time: { marginTop: spacing.xl },
});
