import type { StackRoute } from "../../models/routes";
import { ReminderSettingsScreen } from "./screens/ReminderSettingsScreen";

export const REMINDERS_ROUTES: StackRoute[] = [
  { name: "ReminderSettings", getComponent: () => ReminderSettingsScreen },
];
