import type { WidgetService } from "../WidgetService";

export const deviceWidget = {} as WidgetService;
