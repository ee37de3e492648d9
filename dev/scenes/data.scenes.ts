import type { Database } from "../../src/core/database/Database";
import type { Backup } from "../../src/core/transfer/backupFormat";
import { buildBackup } from "../../src/core/transfer/backupStorage";
import { deleteAllRows } from "../../src/core/transfer/eraseDatabase";
import type { FakeServices } from "../createFakeServices";
import { seedPairedSubscriber } from "../sampleData/seedPremium";
import { seedSampleData } from "../sampleData/seedSampleData";
import { findElement, openRoute, pressTestIds, type Scene } from "./scene";

function seedFile(
  database: Database,
  { clock, documents }: FakeServices,
  editBackup?: (backup: Backup) => void,
): void {
  seedSampleData(database, { startDate: "2026-01-11", endDate: "2027-01-11" });
  const backup = buildBackup(
    database,
    { language: "en", themeMode: "system" },
    clock.getTime(),
  );
  editBackup?.(backup);
  documents.state.update({
    file: { name: "backup.json", text: JSON.stringify(backup) },
  });
}

function createScene(
  name: string,
  testIds: string[],
  resultTestId: string,
  seed?: Scene["seed"],
): Scene {
  return {
    name,
    seed,
    async play() {
      await openRoute("DataSettings");
      await pressTestIds(...testIds);
      await findElement(resultTestId);
    },
  };
}

export default [
  createScene("data-settings", [], "data-screen"),
  createScene("data-export", ["export-button"], "data-sheet", seedFile),
  createScene("data-import", ["import-button"], "data-sheet", seedFile),
  createScene(
    "data-damaged",
    ["import-button"],
    "data-failure",
    (database, services) =>
      seedFile(database, services, ({ tables }) => {
        tables.weight_entries[3].weightKg = 0;
      }),
  ),
  createScene(
    "data-delete",
    ["delete-all-button"],
    "data-sheet",
    seedPairedSubscriber,
  ),
  createScene(
    "data-delete-failed",
    ["delete-all-button", "confirm-button"],
    "data-failure",
    (_database, { secureStore }) =>
      secureStore.state.update({ failsWrites: true }),
  ),
  { ...createScene("data-new-phone", [], "data-screen"), user: "new" },
  {
    ...createScene(
      "data-new-phone-import",
      ["import-button"],
      "data-sheet",
      (database, services) => {
        seedFile(database, services);
        deleteAllRows(database);
      },
    ),
    user: "new",
  },
] satisfies Scene[];
