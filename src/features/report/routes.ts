import type { StackRoute } from "../../models/routes";
import { WeeklyReportScreen } from "./screens/WeeklyReportScreen";

export const REPORT_ROUTES: StackRoute[] = [
  { name: "WeeklyReport", getComponent: () => WeeklyReportScreen },
];
