import type { StackRoute } from "../../models/routes";
import { EquipmentScreen } from "./screens/EquipmentScreen";
import { GymScreen } from "./screens/GymScreen";
import { WorkoutEditorScreen } from "./screens/WorkoutEditorScreen";

export const GYM_ROUTES: StackRoute[] = [
  { name: "Gym", getComponent: () => GymScreen },
  {
    name: "WorkoutEditor",
    getComponent: () => WorkoutEditorScreen,
    isModal: true,
  },
  { name: "Equipment", getComponent: () => EquipmentScreen },
];
