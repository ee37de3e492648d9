import type { StackRoute } from "../../models/routes";

export const REPORT_ROUTES: StackRoute[] = [];
