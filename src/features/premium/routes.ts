import type { StackRoute } from "../../models/routes";

export const PREMIUM_ROUTES: StackRoute[] = [];
