export interface AlarmService {}
