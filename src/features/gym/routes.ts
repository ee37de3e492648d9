import type { StackRoute } from "../../models/routes";

export const GYM_ROUTES: StackRoute[] = [];
