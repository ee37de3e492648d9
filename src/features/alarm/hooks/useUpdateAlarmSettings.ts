import { useWriteDatabase } from "../../../atoms/writeDatabase";
import { ALARM_SETTINGS } from "../../../core/database/repositories/alarmSettings";
import { updateSettings } from "../../../core/database/repositories/settingsRepository";
import type { AlarmSettings } from "../../../models/wake";

export function useUpdateAlarmSettings(): (
  changes: Partial<AlarmSettings>,
) => void {
  const writeDatabase = useWriteDatabase();
  return (changes) =>
    writeDatabase((database) =>
      updateSettings(database, ALARM_SETTINGS, changes),
    );
}
