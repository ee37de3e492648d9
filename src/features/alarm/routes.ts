import type { StackRoute } from "../../models/routes";

export const ALARM_ROUTES: StackRoute[] = [];
