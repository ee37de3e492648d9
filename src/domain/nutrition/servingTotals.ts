import type { Serving } from "../../models/nutrition";
import { sumBy } from "../numbers";

export type Nutrients = Pick<Serving, "kcal" | "proteinG">;

export function sumServings(items: { serving: Serving }[]): Nutrients {
  return {
    kcal: sumBy(items, ({ serving }) => serving.kcal),
    proteinG: sumBy(items, ({ serving }) => serving.proteinG),
  };
}
