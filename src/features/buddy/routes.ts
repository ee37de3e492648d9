import type { StackRoute } from "../../models/routes";
import { BuddyScreen } from "./screens/BuddyScreen";

export const BUDDY_ROUTES: StackRoute[] = [
  { name: "Buddy", getComponent: () => BuddyScreen },
];
