import type { TFunction } from "i18next";

import {
  type EquipmentKind,
  type Exercise,
  MUSCLE_BY_PATTERN,
  type Prescription,
} from "../../models/gym";

/** "Dumbbells, flat bench". */
export function formatEquipment(
  kinds: readonly EquipmentKind[],
  t: TFunction,
): string {
  return kinds
    .map((kind) => t(`gym.equipment.${kind}`))
    .map((name, index) => (index === 0 ? name : name.toLowerCase()))
    .join(t("common.listSeparator"));
}

/** "Chest · Dumbbells, flat bench". */
export function describeExercise(
  { pattern, equipment }: Exercise,
  t: TFunction,
): string {
  const muscle = t(`gym.muscles.${MUSCLE_BY_PATTERN[pattern]}`);
  return equipment.length === 0
    ? muscle
    : `${muscle} · ${formatEquipment(equipment, t)}`;
}

/** "8", "30 s" or "10 min". */
export function formatAmount(
  { amount, unit }: Pick<Prescription, "amount" | "unit">,
  t: TFunction,
): string {
  if (unit === "reps") return String(amount);
  return unit === "seconds"
    ? t("gym.seconds", { seconds: amount })
    : t("common.duration.minutes", { minutes: amount });
}
