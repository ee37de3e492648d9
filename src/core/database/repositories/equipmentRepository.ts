import { EQUIPMENT_KINDS, type EquipmentKind } from "../../../models/gym";
import type { Database } from "../Database";

/** Returns the selected equipment in the order of `EQUIPMENT_KINDS`. */
export function listEquipment(database: Database): EquipmentKind[] {
  const rows = database.selectRows<{ kind: string }>(
    "SELECT kind FROM equipment",
  );
  return EQUIPMENT_KINDS.filter((kind) =>
    rows.some((row) => row.kind === kind),
  );
}

export function addEquipment(
  database: Database,
  kinds: readonly EquipmentKind[],
  source: "list" | "ai",
): void {
  database.runInTransaction(() => {
    for (const kind of kinds) database.upsertRow("equipment", { kind, source });
  });
}

export function removeEquipment(
  database: Database,
  kinds: readonly EquipmentKind[],
): void {
  database.runInTransaction(() => {
    for (const kind of kinds)
      database.deleteRows("equipment", "kind = ?", [kind]);
  });
}
