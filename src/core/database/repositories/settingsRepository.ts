import type { Database } from "../Database";

/** A group of settings, stored as one JSON row of the `settings` table. */
export interface SettingsGroup<Settings> {
  name: string;
  defaults: Settings;
}

/** Only changed fields are stored, so a field added later gets its default. */
export function getSettings<Settings>(
  database: Database,
  group: SettingsGroup<Settings>,
): Settings {
  return { ...group.defaults, ...getStoredFields(database, group) };
}

export function updateSettings<Settings>(
  database: Database,
  group: SettingsGroup<Settings>,
  changes: Partial<Settings>,
): void {
  const json = JSON.stringify({
    ...getStoredFields(database, group),
    ...changes,
  });
  database.upsertRow("settings", { name: group.name, json });
}

function getStoredFields<Settings>(
  database: Database,
  group: SettingsGroup<Settings>,
): Partial<Settings> {
  const row = database.selectRow<{ json: string }>(
    "SELECT json FROM settings WHERE name = ?",
    [group.name],
  );
  return row ? JSON.parse(row.json) : {};
}
