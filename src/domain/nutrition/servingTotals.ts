import type { Serving } from "../../models/nutrition";

export type Nutrients = Pick<Serving, "kcal" | "proteinG">;

export function sumServings(items: { serving: Serving }[]): Nutrients {
  return {
    kcal: items.reduce((sum, { serving }) => sum + serving.kcal, 0),
    proteinG: items.reduce((sum, { serving }) => sum + serving.proteinG, 0),
  };
}
