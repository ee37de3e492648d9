import type { StackRoute } from "../../models/routes";
import { DataSettingsScreen } from "./screens/DataSettingsScreen";

export const DATA_ROUTES: StackRoute[] = [
  { name: "DataSettings", getComponent: () => DataSettingsScreen },
];
