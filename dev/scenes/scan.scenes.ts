import type { FakeServices } from "../createFakeServices";
import { seedWorkouts } from "../sampleData/seedGym";
import { seedPremium } from "../sampleData/seedPremium";
import { openRoute, pressTestIds, type Scene } from "./scene";

const MENU_STEPS = ["take-photo", "start-scan", "confirm-button"];
const EQUIPMENT_STEPS = ["choose-photo", "start-scan", "confirm-button"];

function createScene(
  subject: "menu" | "gym",
  stateName: string,
  testIds: string[],
  configureServices?: (services: FakeServices) => void,
): Scene {
  return {
    name: `scan-${subject}-${stateName}`,
    seed(database, services) {
      seedPremium(database, services);
      if (subject === "gym") seedWorkouts(database);
      services.photos.state.update({ subject });
      configureServices?.(services);
    },
    async play() {
      await openRoute(subject === "menu" ? "MenuScan" : "EquipmentScan");
      await pressTestIds(...testIds);
    },
  };
}

export default [
  createScene("menu", "intro", []),
  createScene("menu", "consent", ["take-photo", "start-scan"]),
  { ...createScene("menu", "findings", MENU_STEPS), height: 1100 },
  createScene("menu", "logged", [...MENU_STEPS, "scanned-dish-0-log"]),
  createScene("menu", "meal-sheet", [...MENU_STEPS, "meal-selector"]),
  createScene("menu", "unreadable", MENU_STEPS, ({ vision }) =>
    vision.state.update({ outcome: "unreadable" }),
  ),
  createScene("menu", "camera-denied", ["take-photo"], ({ photos }) =>
    photos.state.update({ outcome: "cameraDenied" }),
  ),
  createScene("menu", "unavailable", [], ({ vision }) =>
    vision.state.update({ isConfigured: false }),
  ),
  { name: "scan-menu-locked", play: () => openRoute("MenuScan") },
  createScene("gym", "offline", [], ({ network }) => network.setOnline(false)),
  createScene("gym", "photos", ["choose-photo", "take-photo"]),
  createScene("gym", "analyzing", EQUIPMENT_STEPS, ({ vision }) =>
    vision.state.update({ outcome: "hang" }),
  ),
  createScene("gym", "findings", EQUIPMENT_STEPS, ({ vision }) =>
    vision.queuedOutcomes.push("unreadable"),
  ),
] satisfies Scene[];
