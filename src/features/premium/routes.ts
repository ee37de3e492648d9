import type { StackRoute } from "../../models/routes";
import { PaywallScreen } from "./screens/PaywallScreen";

export const PREMIUM_ROUTES: StackRoute[] = [
  { name: "Paywall", getComponent: () => PaywallScreen, isModal: true },
];
