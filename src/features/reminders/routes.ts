import type { StackRoute } from "../../models/routes";

export const REMINDERS_ROUTES: StackRoute[] = [];
