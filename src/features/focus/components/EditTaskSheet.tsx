import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { Row } from "../../../components/Row";
import { updateTask } from "../../../core/database/repositories/focusTaskRepository";
import type { FocusTask } from "../../../models/focus";
import { useTaskActions } from "../hooks/useTaskActions";
import { switchToTask } from "../taskCommands";
import { TaskSheet } from "./TaskSheet";

interface EditTaskSheetProps {
  task: FocusTask;
  onClose: () => void;
}

export function EditTaskSheet({
  task,
  onClose,
}: EditTaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand, deleteWithUndo } = useTaskActions(task);

  return (
    <TaskSheet
      mode="editTask"
      initialDraft={task}
      onSave={(draft) =>
        runCommand((database) => updateTask(database, task.id, draft))
      }
      onClose={onClose}
      renderActions={(submitForm) => (
        <Row wraps>
          {task.state === "inbox" && (
            <AppButton
              label={t("focus.focusNow")}
              icon="play"
              variant="tonal"
              onPress={() => submitForm() && runCommand(switchToTask)}
              style={styles.action}
              testID="focus-now"
            />
          )}
          <AppButton
            label={t("common.delete")}
            icon="trash-can-outline"
            variant="dangerText"
            onPress={() => deleteWithUndo() && onClose()}
            style={styles.action}
            testID="delete-task"
          />
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
