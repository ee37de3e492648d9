import type { IconName } from "../../components/Icon";
import type { Category } from "../../components/theme/tokens";
import { isNightShift } from "../../domain/schedule/workHours";
import type { WorkShift } from "../../models/schedule";

export interface ShiftStyle {
  icon: IconName;
  /** Unset for a day off. */
  category?: Category;
}

export const LEAVE_ICON: IconName = "beach";

const DAY_CATEGORIES: Category[] = ["wake", "prayer", "water", "meal"];
const NIGHT_CATEGORIES: Category[] = ["sleep", "gym", "work"];

/** The colour follows the shift's index among the day shifts or the night shifts of `shifts`. */
export function getShiftStyle(
  shifts: WorkShift[],
  shift: WorkShift | null,
): ShiftStyle {
  if (!shift) return { icon: "home-outline" };
  // `shift` may carry Ramadan hours, which must not change its colour.
  const isNight = shifts.some(
    (other) => other.id === shift.id && isNightShift(other),
  );
  const categories = isNight ? NIGHT_CATEGORIES : DAY_CATEGORIES;
  const index = shifts
    .filter((other) => isNightShift(other) === isNight)
    .findIndex(({ id }) => id === shift.id);
  return {
    icon: getShiftIcon(shift),
    category: categories[index % categories.length],
  };
}

function getShiftIcon(shift: WorkShift): IconName {
  if (isNightShift(shift)) return "weather-night";
  return shift.startTime < "12:00" ? "white-balance-sunny" : "weather-sunset";
}
