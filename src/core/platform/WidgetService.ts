export interface WidgetService {}
