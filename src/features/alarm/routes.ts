import type { StackRoute } from "../../models/routes";
import { AlarmCheckScreen } from "./screens/AlarmCheckScreen";
import { AlarmSettingsScreen } from "./screens/AlarmSettingsScreen";
import { BarcodeSettingsScreen } from "./screens/BarcodeSettingsScreen";

export const ALARM_ROUTES: StackRoute[] = [
  { name: "AlarmCheck", getComponent: () => AlarmCheckScreen },
  { name: "AlarmSettings", getComponent: () => AlarmSettingsScreen },
  { name: "BarcodeSettings", getComponent: () => BarcodeSettingsScreen },
];
