import { createStore } from "jotai";

import { createFakeServices } from "../../dev/createFakeServices";
import {
  createSettingsAtom,
  databaseAtom,
  watchDatabase,
} from "../../src/atoms/database";
import { servicesAtom } from "../../src/atoms/services";
import { updateSettings } from "../../src/core/database/repositories/settingsRepository";
import { createTestDevice } from "../../test/createTestDevice";

test("a settings atom notifies only for a change of its own group", async () => {
  const group = { name: "observed", defaults: { level: 1 } };
  const settingsAtom = createSettingsAtom(group);
  const store = createStore();
  store.set(servicesAtom, createFakeServices(await createTestDevice()));
  watchDatabase(store);
  const levels: number[] = [];
  store.sub(settingsAtom, () => levels.push(store.get(settingsAtom).level));
  const database = store.get(databaseAtom);

  updateSettings(database, { ...group, name: "other" }, { level: 2 });
  updateSettings(database, group, { level: 3 });

  expect(levels).toEqual([3]);
});
