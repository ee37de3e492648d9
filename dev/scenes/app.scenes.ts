import { pressTestIds, type Scene } from "./scene";

export default [
  { name: "app-more", play: () => pressTestIds("tab-more") },
  {
    name: "app-unreadable-database",
    seed: (_database, { sqlite }) => Object.assign(sqlite, { failsOpen: true }),
  },
  {
    name: "app-newer-database",
    seed: (_database, { sqlite }) =>
      sqlite.file.run("PRAGMA user_version = 999"),
  },
] satisfies Scene[];
