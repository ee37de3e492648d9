import type { Database } from "../../src/core/database/Database";
import { insertTask } from "../../src/core/database/repositories/focusTaskRepository";
import { addFocusTime } from "../../src/core/database/repositories/focusTimeRepository";
import { DEFAULT_COUNTDOWN } from "../../src/domain/focus/countdown";
import { listRangeDates } from "../../src/domain/time/localDate";
import { MINUTE_MS } from "../../src/domain/time/units";
import { addTask } from "../../src/features/focus/taskCommands";
import type { DateRange } from "../../src/models/time";

const OPEN_TITLES = [
  "Finish the budget draft",
  "Call the bank",
  "Reply to the supplier",
  "Book the car service",
];
const DONE_TITLES = ["Answer emails", "Review the contract", "Plan the week"];
const FOCUSED_MINUTES = [50, 25, 75, 40, 100];

/** The first title becomes the active task, and the second is urgent. */
export function seedOpenTasks(database: Database, titles = OPEN_TITLES): void {
  titles.forEach((title, index) =>
    addTask(database, { title, isUrgent: index === 1 }),
  );
}

/** Replaces all tasks and focus time. */
export function seedFocus(database: Database, range: DateRange): void {
  database.runInTransaction(() => {
    database.deleteRows("focus_tasks", "TRUE");
    database.deleteRows("focus_days", "TRUE");
    seedOpenTasks(database);
    listRangeDates(range).forEach((date, index) => {
      const focusedMs =
        FOCUSED_MINUTES[index % FOCUSED_MINUTES.length] * MINUTE_MS;
      insertTask(database, {
        ...DEFAULT_COUNTDOWN,
        title: DONE_TITLES[index % DONE_TITLES.length],
        sortIndex: 0,
        isUrgent: false,
        state: "done",
        focusedMs,
        doneDate: date,
      });
      addFocusTime(database, date, focusedMs);
    });
  });
}
