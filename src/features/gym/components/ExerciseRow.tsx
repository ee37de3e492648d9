import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { languageAtom } from "../../../atoms/preferences";
import { AppText } from "../../../components/AppText";
import { DoneToggle } from "../../../components/DoneToggle";
import { ListRow } from "../../../components/ListRow";
import { Fill, Row } from "../../../components/Row";
import { spacing } from "../../../components/theme/tokens";
import { isolateLeftToRight } from "../../../core/i18n/Formatter";
import type { PlannedExercise } from "../../../models/gym";
import { describeExercise, formatAmount } from "../gymText";

interface ExerciseRowProps {
  planned: PlannedExercise;
  /** Null on a future date, which has no checkbox. */
  isDone: boolean | null;
  onDoneChange: (isDone: boolean) => void;
  onPress: () => void;
}

export function ExerciseRow({
  planned,
  isDone,
  onDoneChange,
  onPress,
}: ExerciseRowProps): ReactNode {
  const { t } = useTranslation();
  const { exercise, setCount, amount, unit } = planned;
  const name = exercise.name[useAtomValue(languageAtom)];
  const caption = [
    unit === "seconds" && t("gym.secondsUnit"),
    exercise.isPerSide && t("gym.perSide"),
  ]
    .filter(Boolean)
    .join(" ");

  return (
    <Row gap="xs">
      <Fill>
        <ListRow
          title={name}
          description={describeExercise(exercise, t)}
          onPress={onPress}
          trailing={
            <View style={styles.amount}>
              <AppText variant="titleMedium" maxFontSizeMultiplier={1.4}>
                {unit === "minutes"
                  ? formatAmount(planned, t)
                  : isolateLeftToRight(`${setCount} × ${amount}`)}
              </AppText>
              {caption !== "" && (
                <AppText
                  variant="bodySmall"
                  isMuted
                  maxFontSizeMultiplier={1.3}
                >
                  {caption}
                </AppText>
              )}
            </View>
          }
          testID={`exercise-${exercise.id}`}
        />
      </Fill>
      {isDone !== null && (
        <View style={styles.toggle}>
          <DoneToggle
            title={name}
            isDone={isDone}
            onChange={onDoneChange}
            testID={`done-exercise-${exercise.id}`}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: "flex-end" },
  toggle: { marginStart: -spacing.lg, marginEnd: spacing.xs },
});
