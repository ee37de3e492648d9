import type { StackRoute } from "../../models/routes";

export const SETTINGS_ROUTES: StackRoute[] = [];
