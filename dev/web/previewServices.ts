import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";

import { createFakeServices, type FakeServices } from "../createFakeServices";
import { FakeSqlite } from "../FakeSqlite";
import { BrowserDocuments } from "./BrowserDocuments";

const DATABASE_KEY = "database";
const TICK_INTERVAL_MS = 250;

export async function createBrowserSqlite(
  bytes?: Uint8Array,
): Promise<FakeSqlite> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new FakeSqlite(new sqlJs.Database(bytes));
}

/** A simulated phone that keeps its state in localStorage and follows real time. */
export async function createPreviewServices(): Promise<FakeServices> {
  const storedFile = localStorage.getItem(DATABASE_KEY) ?? "";
  const sqlite = await createBrowserSqlite(
    Uint8Array.from(storedFile, (character) => character.charCodeAt(0)),
  );
  const services = createFakeServices({
    backend: {
      get: (key) => localStorage.getItem(key),
      set: (key, value) => localStorage.setItem(key, value),
    },
    sqlite,
    initialTime: Date.now(),
  });
  // Like a phone after installation, a fresh preview has not been asked yet.
  if (storedFile === "")
    services.notifications.state.update({ status: "notDetermined" });
  services.documents = new BrowserDocuments(services);
  // Deferred, so that the saved file includes a VACUUM that follows the commit.
  sqlite.onCommit(() => queueMicrotask(() => saveDatabaseFile(sqlite)));
  services.system.onReload(() => location.reload());
  followRealTime(services);
  return services;
}

function saveDatabaseFile({ file }: FakeSqlite): void {
  localStorage.setItem(
    DATABASE_KEY,
    Array.from(file.export(), (byte) => String.fromCharCode(byte)).join(""),
  );
  // export() reopens the connection, which resets its pragmas.
  file.run("PRAGMA foreign_keys = ON");
}

function followRealTime({ clock, storage }: FakeServices): void {
  const lastTick = storage.openState("lastTick", { realTime: Date.now() });
  async function advanceClock(): Promise<void> {
    const elapsedMs = Date.now() - lastTick.get().realTime;
    lastTick.update({ realTime: Date.now() });
    await clock.advanceBy(elapsedMs);
    setTimeout(advanceClock, TICK_INTERVAL_MS);
  }
  advanceClock();
}
