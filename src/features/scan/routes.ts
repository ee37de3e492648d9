import type { StackRoute } from "../../models/routes";

export const SCAN_ROUTES: StackRoute[] = [];
