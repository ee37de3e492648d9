import { listEquipment } from "../core/database/repositories/equipmentRepository";
import { listWorkouts } from "../core/database/repositories/workoutRepository";
import { createQueryAtom } from "./database";

export const workoutsAtom = createQueryAtom(["workouts"], listWorkouts);

export const equipmentAtom = createQueryAtom(["equipment"], listEquipment);
