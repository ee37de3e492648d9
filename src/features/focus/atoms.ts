import { createQueryAtom } from "../../atoms/database";
import {
  getActiveTask,
  listInboxTasks,
} from "../../core/database/repositories/focusTaskRepository";

export const activeTaskAtom = createQueryAtom(["focus_tasks"], getActiveTask);

export const inboxTasksAtom = createQueryAtom(["focus_tasks"], listInboxTasks);
