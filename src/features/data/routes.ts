import type { StackRoute } from "../../models/routes";

export const DATA_ROUTES: StackRoute[] = [];
