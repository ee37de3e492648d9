import type { StackRoute } from "../../models/routes";

export const SCHEDULE_ROUTES: StackRoute[] = [];
