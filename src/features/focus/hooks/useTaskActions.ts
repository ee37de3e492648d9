import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { useWriteDatabase } from "../../../atoms/writeDatabase";
import type { FocusTask } from "../../../models/focus";
import {
  completeTask,
  removeTask,
  reopenTask,
  restoreTask,
  type TaskCommand,
} from "../taskCommands";

/** Each action returns whether its change was stored. */
interface TaskActions {
  runCommand: (command: TaskCommand) => boolean;
  completeWithUndo: () => boolean;
  deleteWithUndo: () => boolean;
}

export function useTaskActions(task: FocusTask): TaskActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const writeDatabase = useWriteDatabase();

  return {
    runCommand: (command) =>
      writeDatabase((database) => command(database, task, clock.getTime())),
    completeWithUndo: () =>
      writeDatabase(
        (database) => completeTask(database, task, clock.getTime()),
        {
          message: t("focus.completed"),
          undo: (database) => reopenTask(database, task, clock.getTime()),
        },
      ),
    deleteWithUndo: () => {
      let removedTask = task;
      return writeDatabase(
        (database) => {
          removedTask = removeTask(database, task, clock.getTime());
        },
        {
          message: t("focus.deleted"),
          undo: (database) =>
            restoreTask(database, removedTask, clock.getTime()),
        },
      );
    },
  };
}
