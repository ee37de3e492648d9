import { applyMigrations } from "../../../src/core/database/applyMigrations";
import {
  getSettings,
  updateSettings,
} from "../../../src/core/database/repositories/settingsRepository";
import {
  createTestDatabase,
  createTestDevice,
} from "../../../test/createTestDevice";

const ROW = { name: "example", json: "{}" };

function insertRowTwice(database) {
  database.runInTransaction(() => {
    database.insertRow("settings", ROW);
    database.insertRow("settings", ROW);
  });
}

test("a failed transaction stores nothing", async () => {
  const database = await createTestDatabase();

  expect(() => insertRowTwice(database)).toThrow("UNIQUE constraint");
  expect(database.selectRows("SELECT * FROM settings")).toEqual([]);
});

test("a failed transaction reports no change", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.onChange(listener);

  expect(() => insertRowTwice(database)).toThrow("UNIQUE constraint");
  expect(listener).not.toHaveBeenCalled();
});

test("a transaction reports its tables once", async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.onChange(listener);

  database.runInTransaction(() => {
    database.insertRow("settings", ROW);
    database.deleteRows("profile", "id = 1");
  });

  expect(listener.mock.calls).toEqual([[new Set(["settings", "profile"])]]);
});

test("text with SQL syntax is stored as text", async () => {
  const database = await createTestDatabase();
  const name = `it's "quoted"; -- ?`;

  database.insertRow("settings", { ...ROW, name });

  expect(database.selectRow("SELECT name FROM settings")).toEqual({ name });
});

test("a settings field that was never stored has its default", async () => {
  const database = await createTestDatabase();
  const group = { name: "example", defaults: { volume: 100, level: 1 } };

  updateSettings(database, group, { level: 3 });

  expect(getSettings(database, group)).toEqual({ volume: 100, level: 3 });
});

describe("applyMigrations", () => {
  const FIRST_MIGRATION = [
    "CREATE TABLE notes (title TEXT)",
    "INSERT INTO notes VALUES ('stored')",
  ];
  const ADD_COLUMN = "ALTER TABLE notes ADD COLUMN body TEXT";

  test("applies only the pending migrations", async () => {
    const connection = (await createTestDevice()).sqlite.openConnection();
    applyMigrations(connection, [() => FIRST_MIGRATION]);

    applyMigrations(connection, [() => FIRST_MIGRATION, () => [ADD_COLUMN]]);

    expect(connection.execute("SELECT * FROM notes")).toEqual([
      { title: "stored", body: null },
    ]);
  });

  test("rolls a failed migration back whole", async () => {
    const connection = (await createTestDevice()).sqlite.openConnection();

    expect(() =>
      applyMigrations(connection, [
        () => FIRST_MIGRATION,
        () => [ADD_COLUMN, "INVALID"],
      ]),
    ).toThrow("syntax error");
    expect(connection.execute("SELECT * FROM notes")).toEqual([
      { title: "stored" },
    ]);
  });
});
