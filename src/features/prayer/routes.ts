import type { StackRoute } from "../../models/routes";

export const PRAYER_ROUTES: StackRoute[] = [];
