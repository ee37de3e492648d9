import type { Exercise } from "../../../models/gym";
import { ARM_EXERCISES } from "./arms";
import { BACK_EXERCISES } from "./back";
import { CHEST_EXERCISES } from "./chest";
import { CONDITIONING_EXERCISES } from "./conditioning";
import { CORE_EXERCISES } from "./core";
import { GLUTE_AND_CALF_EXERCISES } from "./glutesAndCalves";
import { HAMSTRING_EXERCISES } from "./hamstrings";
import { QUAD_EXERCISES } from "./quads";
import { SHOULDER_EXERCISES } from "./shoulders";

/**
 * Within one pattern and load, the generator prefers earlier entries. The
 * database stores IDs, so a released ID never changes.
 */
export const EXERCISES: readonly Exercise[] = [
  ...CHEST_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...ARM_EXERCISES,
  ...QUAD_EXERCISES,
  ...HAMSTRING_EXERCISES,
  ...GLUTE_AND_CALF_EXERCISES,
  ...CORE_EXERCISES,
  ...CONDITIONING_EXERCISES,
];
