import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Sheet } from "../../../components/Sheet";
import { SwitchRow } from "../../../components/SwitchRow";
import { TextField } from "../../../components/TextField";
import { spacing } from "../../../components/theme/tokens";
import {
  findTitleError,
  MAX_TASK_TITLE_LENGTH,
  normalizeTaskTitle,
} from "../../../domain/focus/tasks";
import type { TaskDraft } from "../../../models/focus";

interface TaskSheetProps {
  mode: "addTask" | "quickNote" | "editTask";
  initialDraft: TaskDraft;
  /** Returns whether `draft` was stored. */
  onSave: (draft: TaskDraft) => boolean;
  onClose: () => void;
  /** `submitForm` returns whether the form was valid and stored. */
  renderActions?: (submitForm: () => boolean) => ReactNode;
}

export function TaskSheet({
  mode,
  initialDraft,
  onSave,
  onClose,
  renderActions,
}: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialDraft.title);
  const [isUrgent, setIsUrgent] = useState(initialDraft.isUrgent);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = normalizeTaskTitle(text);
  const error = findTitleError(title);
  const visibleError = wasSubmitted || error === "tooLong" ? error : null;
  const hasChanges =
    title !== initialDraft.title || isUrgent !== initialDraft.isUrgent;
  const isEditing = mode === "editTask";

  function submitForm(): boolean {
    setWasSubmitted(true);
    const isSaved = !error && onSave({ title, isUrgent });
    if (isSaved) onClose();
    return isSaved;
  }

  return (
    <Sheet
      title={t(`focus.${mode}`)}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      footer={
        isConfirming ? (
          <DiscardPrompt
            onDiscard={onClose}
            onCancel={() => setIsConfirming(false)}
          />
        ) : (
          <AppButton
            label={t(isEditing ? "common.save" : "common.add")}
            isLarge
            onPress={submitForm}
            testID="save-task"
          />
        )
      }
      testID="task-sheet"
    >
      <TextField
        label={t("focus.taskLabel")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        autoFocus={!isEditing}
        enterKeyHint="done"
        errorMessage={
          visibleError &&
          t(`focus.errors.${visibleError}`, {
            maxLength: MAX_TASK_TITLE_LENGTH,
          })
        }
        testID="task-title-field"
      />
      {mode === "quickNote" ? (
        <AppText variant="bodySmall" isMuted>
          {t("focus.quickNoteHint")}
        </AppText>
      ) : (
        <View style={styles.switch}>
          <SwitchRow
            title={t("focus.urgent")}
            icon="lightning-bolt"
            category="gym"
            isOn={isUrgent}
            onChange={setIsUrgent}
            testID="task-urgent"
          />
        </View>
      )}
      {renderActions?.(submitForm)}
    </Sheet>
  );
}

interface DiscardPromptProps {
  onDiscard: () => void;
  onCancel: () => void;
}

/** Not a nested ConfirmSheet, because discarding would unmount both sheets at once. */
function DiscardPrompt({ onDiscard, onCancel }: DiscardPromptProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="titleMedium" role="alert" isCentered>
        {t("common.discard.title")}
      </AppText>
      <AppButton
        label={t("common.discard.confirm")}
        variant="danger"
        isLarge
        onPress={onDiscard}
        testID="confirm-button"
      />
      <AppButton
        label={t("common.discard.cancel")}
        variant="text"
        onPress={onCancel}
        testID="cancel-button"
      />
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: -spacing.lg },
});
