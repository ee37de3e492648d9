import type { StackRoute } from "../../models/routes";

export const MEALS_ROUTES: StackRoute[] = [];
