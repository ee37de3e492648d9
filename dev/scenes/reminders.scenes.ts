import { seedPrayer } from "../sampleData/seedPrayer";
import { openRoute, type Scene } from "./scene";

const play: Scene["play"] = () => openRoute("ReminderSettings");

export default [
  { name: "reminders", seed: seedPrayer, play },
  {
    name: "reminders-denied",
    user: "noProfile",
    seed: (_database, { notifications }) =>
      notifications.state.update({ status: "denied" }),
    play,
  },
] satisfies Scene[];
