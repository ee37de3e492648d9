import type { StackRoute } from "../../models/routes";
import { NightEditorScreen } from "./screens/NightEditorScreen";
import { SleepNowScreen } from "./screens/SleepNowScreen";

export const SLEEP_ROUTES: StackRoute[] = [
  { name: "SleepNow", getComponent: () => SleepNowScreen, isModal: true },
  { name: "NightEditor", getComponent: () => NightEditorScreen, isModal: true },
];
