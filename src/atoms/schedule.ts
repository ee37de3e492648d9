import { getSchedule } from "../core/database/repositories/scheduleRepository";
import { createQueryAtom } from "./database";

export const scheduleAtom = createQueryAtom(
  ["work_shifts", "settings"],
  getSchedule,
);
