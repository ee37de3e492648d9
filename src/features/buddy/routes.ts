import type { StackRoute } from "../../models/routes";

export const BUDDY_ROUTES: StackRoute[] = [];
