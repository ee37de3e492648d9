import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { Callout } from "../../../components/Callout";
import { Sheet } from "../../../components/Sheet";
import { MAX_OPEN_TASK_COUNT } from "../../../domain/focus/tasks";
import { inboxTasksAtom } from "../atoms";
import { addTask } from "../taskCommands";
import { TaskSheet } from "./TaskSheet";

export type NewTaskMode = "addTask" | "quickNote";

interface NewTaskSheetProps {
  mode: NewTaskMode;
  onClose: () => void;
}

export function NewTaskSheet({ mode, onClose }: NewTaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const writeDatabase = useWriteDatabase();
  const openTaskCount = useAtomValue(inboxTasksAtom).length + 1;

  if (openTaskCount >= MAX_OPEN_TASK_COUNT) {
    return (
      <Sheet title={t(`focus.${mode}`)} onClose={onClose}>
        <Callout
          severity="warning"
          icon="tray-full"
          message={t("focus.errors.listFull", {
            maxCount: MAX_OPEN_TASK_COUNT,
          })}
        />
      </Sheet>
    );
  }
  return (
    <TaskSheet
      mode={mode}
      initialDraft={{ title: "", isUrgent: mode === "quickNote" }}
      onSave={(draft) => writeDatabase((database) => addTask(database, draft))}
      onClose={onClose}
    />
  );
}
