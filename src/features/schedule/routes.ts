import type { StackRoute } from "../../models/routes";
import { PatternEditorScreen } from "./screens/PatternEditorScreen";
import { ScheduleScreen } from "./screens/ScheduleScreen";
import { ShiftEditorScreen } from "./screens/ShiftEditorScreen";
import { UpcomingDaysScreen } from "./screens/UpcomingDaysScreen";

export const SCHEDULE_ROUTES: StackRoute[] = [
  { name: "Schedule", getComponent: () => ScheduleScreen },
  { name: "ShiftEditor", getComponent: () => ShiftEditorScreen, isModal: true },
  {
    name: "PatternEditor",
    getComponent: () => PatternEditorScreen,
    isModal: true,
  },
  { name: "UpcomingDays", getComponent: () => UpcomingDaysScreen },
];
