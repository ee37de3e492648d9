import { ALARM_SETTINGS } from "../core/database/repositories/alarmSettings";
import { createSettingsAtom } from "./database";

export const alarmSettingsAtom = createSettingsAtom(ALARM_SETTINGS);
