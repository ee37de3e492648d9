import type { SqliteService } from "../../../../src/core/platform/SqliteService";

/** Like the library's C++ registry, it belongs to the process and survives a reload. */
const mockOpenNames = new Set<string>();

jest.mock("react-native-nitro-modules", () => ({
  NitroModules: {
    createHybridObject: () => ({
      open(name: string) {
        if (mockOpenNames.has(name)) throw new Error(`${name} is already open`);
        mockOpenNames.add(name);
      },
      close(name: string) {
        if (!mockOpenNames.delete(name)) throw new Error(`${name} is not open`);
      },
      execute(name: string, sql: string) {
        if (!mockOpenNames.has(name)) throw new Error(`${name} is not open`);
        return { results: [{ sql }] };
      },
    }),
  },
}));

function startRuntime(): SqliteService {
  jest.resetModules();
  return require("../../../../src/core/platform/device/deviceSqlite")
    .deviceSqlite;
}

beforeEach(() => mockOpenNames.clear());

test("the database opens in a new process", () => {
  const connection = startRuntime().openConnection();

  expect(connection.execute("SELECT 1")).toEqual([{ sql: "SELECT 1" }]);
});

test("the database opens again after a reload", () => {
  startRuntime().openConnection();

  const connection = startRuntime().openConnection();

  expect(connection.execute("SELECT 1")).toEqual([{ sql: "SELECT 1" }]);
});
