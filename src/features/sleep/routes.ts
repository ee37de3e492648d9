import type { StackRoute } from "../../models/routes";

export const SLEEP_ROUTES: StackRoute[] = [];
