import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { languageAtom } from "../../../atoms/preferences";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { AppText } from "../../../components/AppText";
import { FigureTile } from "../../../components/FigureTile";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { Row } from "../../../components/Row";
import { Sheet } from "../../../components/Sheet";
import { spacing } from "../../../components/theme/tokens";
import { saveExerciseSwap } from "../../../core/database/repositories/exerciseRepository";
import type { Exercise, PlannedExercise } from "../../../models/gym";
import { formatAmount, formatEquipment } from "../gymText";

interface ExerciseSheetProps {
  workoutId: number;
  planned: PlannedExercise;
  alternatives: readonly Exercise[];
  onClose: () => void;
}

export function ExerciseSheet({
  workoutId,
  planned,
  alternatives,
  onClose,
}: ExerciseSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useAtomValue(languageAtom);
  const writeDatabase = useWriteDatabase();
  const { exercise, originalId, setCount, unit, restSec } = planned;
  const amountLabel = t(
    unit === "reps" ? "gym.exercise.reps" : "gym.exercise.time",
  );
  const hasSets = unit !== "minutes";

  function swapExercise({ id, name }: Exercise): void {
    const isSaved = writeDatabase(
      (database) =>
        saveExerciseSwap(database, {
          workoutId,
          originalId,
          replacementId: id,
        }),
      {
        message: t("gym.exercise.swapped", { name: name[language] }),
        undo: (database) =>
          saveExerciseSwap(database, {
            workoutId,
            originalId,
            replacementId: exercise.id,
          }),
      },
    );
    if (isSaved) onClose();
  }

  return (
    <Sheet
      title={exercise.name[language]}
      onClose={onClose}
      isList
      testID="exercise-sheet"
    >
      <View style={styles.summary}>
        <AppText variant="bodyLarge">{exercise.cue[language]}</AppText>
        <Row gap="sm" wraps>
          {hasSets && (
            <FigureTile
              category="gym"
              label={t("gym.exercise.sets")}
              value={String(setCount)}
            />
          )}
          <FigureTile
            category="gym"
            label={
              exercise.isPerSide
                ? `${amountLabel} ${t("gym.perSide")}`
                : amountLabel
            }
            value={formatAmount(planned, t)}
          />
          {hasSets && (
            <FigureTile
              category="gym"
              label={t("gym.exercise.rest")}
              value={formatAmount({ amount: restSec, unit: "seconds" }, t)}
            />
          )}
        </Row>
        {alternatives.length > 0 && (
          <AppText variant="titleMedium" role="heading">
            {t("gym.exercise.swap")}
          </AppText>
        )}
      </View>
      {alternatives.map((alternative) => (
        <ListRow
          key={alternative.id}
          title={alternative.name[language]}
          description={
            formatEquipment(alternative.equipment, t) || t("gym.bodyweight")
          }
          onPress={() => swapExercise(alternative)}
          trailing={<Icon name="swap-horizontal" />}
          testID={`swap-${alternative.id}`}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
