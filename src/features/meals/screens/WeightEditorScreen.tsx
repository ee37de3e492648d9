import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import { useTableQuery } from "../../../atoms/database";
import { profileAtom } from "../../../atoms/profile";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { EditorScreen } from "../../../components/EditorScreen";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { DateRow } from "../../../components/pickers/DateRow";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import type { Database } from "../../../core/database/Database";
import { findAdjacentWeight } from "../../../core/database/repositories/weightRepository";
import { needsWeightConfirmation } from "../../../domain/nutrition/weighIn";
import {
  type BodyFormError,
  createBodyFormSchema,
  toBodyForm,
} from "../../../domain/profile/bodyForm";
import { PROFILE_LIMITS } from "../../../domain/profile/limits";
import type { WeightEntry } from "../../../models/nutrition";
import type { Profile } from "../../../models/profile";
import type { RouteProps } from "../../../models/routes";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { useWeightWriter } from "../hooks/useWeightWriter";

const MAX_INPUT_LENGTH = 10;

interface UnconfirmedSave {
  weightKg: number;
  previousKg: number;
  commit: () => void;
}

interface WeightFormProps {
  profile: Profile;
  editedEntry: WeightEntry | undefined;
}

export function WeightEditorScreen({
  route,
}: RouteProps<"WeightEditor">): ReactNode {
  const { t } = useTranslation();
  const profile = useAtomValue(profileAtom);
  if (profile)
    return <WeightForm profile={profile} editedEntry={route.params} />;
  return (
    <Screen
      kind="editor"
      title={t("meals.weight.add")}
      testID="weight-editor-screen"
    >
      <NoProfilePrompt />
    </Screen>
  );
}

function WeightForm({ profile, editedEntry }: WeightFormProps): ReactNode {
  const { t } = useTranslation();

  const formatUnit = useUnitFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const { saveEntry, deleteEntry } = useWeightWriter();
  const editedDate = editedEntry?.date ?? null;
  const initialText = editedEntry ? String(editedEntry.weightKg) : "";
  const initialDate = editedDate ?? currentDate;
  const [text, setText] = useState(initialText);
  const [date, setDate] = useState(initialDate);
  const [error, setError] = useState<BodyFormError | null>(null);

  const [unconfirmedSave, setUnconfirmedSave] =
    useState<UnconfirmedSave | null>(null);
  const adjacentEntry = useTableQuery(
    "weight_entries",
    useCallback(
      (database: Database) => findAdjacentWeight(database, date, editedDate),
      [date, editedDate],
    ),
  );
  const hasChanges = text !== initialText || date !== initialDate;

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  function submitEntry(close: () => void): void {
    // A weigh-in changes the profile, so the profile's schema validates it.
    const result = createBodyFormSchema(currentDate).safeParse({
      ...toBodyForm(profile),
      weightKg: text,
    });
    if (!result.success) {
      setError(result.error.issues[0].message as BodyFormError);
      return;
    }
    const { weightKg } = result.data;
    const previousKg = (adjacentEntry ?? profile).weightKg;
    const commit = (): void => {
      setUnconfirmedSave(null);
      if (saveEntry({ date, weightKg }, editedEntry)) close();
    };
    if (needsWeightConfirmation(previousKg, weightKg)) {
      setUnconfirmedSave({ weightKg, previousKg, commit });
    } else {
      commit();
    }
  }

  return (
    <EditorScreen
      title={t(editedEntry ? "meals.weight.edit" : "meals.weight.add")}
      onDelete={editedEntry && ((close) => deleteEntry(editedEntry) && close())}
      hasChanges={hasChanges}
      onSave={submitEntry}
      testID="weight-editor-screen"
    >
      <Card>
        <TextField
          label={t("profile.weightKg.label")}
          unit={t("profile.weightKg.unit")}
          value={text}
          onChangeText={changeText}
          inputMode="decimal"
          autoFocus={!editedEntry}
          maxLength={MAX_INPUT_LENGTH}
          errorMessage={
            error && t(`profile.errors.${error}`, PROFILE_LIMITS.weightKg)
          }
          testID="weigh-in-input"
        />
        <AppText variant="bodySmall" isMuted>
          {t("meals.weight.tip")}
        </AppText>
      </Card>
      <Card isList>
        <DateRow
          title={t("meals.weight.date")}
          date={date}
          allowedRange={{ startDate: profile.birthDate, endDate: currentDate }}
          onChange={setDate}
          testID="weigh-in-date"
        />
      </Card>
      {adjacentEntry?.date === date && (
        <Callout
          severity="info"
          icon="information-outline"
          message={t("meals.weight.replaces", {
            weight: formatUnit(adjacentEntry.weightKg, "kg"),
          })}
        />
      )}

      {unconfirmedSave && (
        <ConfirmSheet
          title={t("meals.weight.confirmTitle", {
            weight: formatUnit(unconfirmedSave.weightKg, "kg"),
          })}
          message={t("meals.weight.confirmMessage", {
            previous: formatUnit(unconfirmedSave.previousKg, "kg"),
          })}
          confirmLabel={t("meals.weight.confirm")}
          cancelLabel={t("meals.weight.correct")}
          onConfirm={unconfirmedSave.commit}
          onClose={() => setUnconfirmedSave(null)}
        />
      )}
    </EditorScreen>
  );
}
