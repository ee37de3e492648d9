import type { StackRoute } from "../../models/routes";
import { EquipmentScanScreen } from "./screens/EquipmentScanScreen";
import { MenuScanScreen } from "./screens/MenuScanScreen";

export const SCAN_ROUTES: StackRoute[] = [
  { name: "MenuScan", getComponent: () => MenuScanScreen },
  { name: "EquipmentScan", getComponent: () => EquipmentScanScreen },
];
