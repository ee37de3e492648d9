import type { AlarmService } from "../AlarmService";

export const deviceAlarms = {} as AlarmService;
