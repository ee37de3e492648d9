import type { FakeServices } from "../dev/createFakeServices";
import type { Database } from "../src/core/database/Database";
import { getActiveTask } from "../src/core/database/repositories/focusTaskRepository";
import { addTask, startCountdown } from "../src/features/focus/taskCommands";

export function startFocusTimer(database: Database, { clock }: FakeServices) {
  addTask(database, { title: "Write the report", isUrgent: false });
  startCountdown(database, getActiveTask(database)!, clock.getTime());
}
