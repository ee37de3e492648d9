import { createNavigationContainerRef } from "@react-navigation/native";

import type { StackParams } from "../models/routes";

/** Navigates from outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
