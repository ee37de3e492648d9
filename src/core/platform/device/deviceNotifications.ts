import type { NotificationService } from "../NotificationService";

export const deviceNotifications = {} as NotificationService;
