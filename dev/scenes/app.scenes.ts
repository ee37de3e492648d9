import { seedWorkouts } from "../sampleData/seedGym";
import { seedPrayer } from "../sampleData/seedPrayer";
import { seedPairedSubscriber } from "../sampleData/seedPremium";
import { pressTestIds, type Scene } from "./scene";

export default [
  { name: "app-more", play: () => pressTestIds("tab-more") },
  {
    name: "app-more-subscriber",
    seed: (database, services) => {
      seedPrayer(database);
      seedWorkouts(database);
      return seedPairedSubscriber(database, services);
    },
    play: () => pressTestIds("tab-more"),
  },
  {
    name: "app-discard-changes",
    play: () =>
      pressTestIds(
        "settings-button",
        "settings-profile",
        "goal-gain",
        "close-button",
      ),
  },
  {
    name: "app-unreadable-database",
    seed: (_database, { sqlite }) => Object.assign(sqlite, { failsOpen: true }),
  },
  {
    name: "app-newer-database",
    seed: (_database, { sqlite }) =>
      sqlite.file.run("PRAGMA user_version = 999"),
  },
  {
    name: "app-crash",
    seed: (database) =>
      database.upsertRow("settings", { name: "schedule", json: "{" }),
  },
] satisfies Scene[];
