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

/** Neighbours differ most in hue, because most people have two or three shifts. */
const SHIFT_CATEGORIES: Category[] = [
  "work",
  "wake",
  "prayer",
  "gym",
  "sleep",
  "meal",
  "water",
];

/** The colour follows the shift's index in `shifts`, and the icon its time of day. */
export function getShiftStyle(
  shifts: WorkShift[],
  shift: WorkShift | null,
): ShiftStyle {
  if (!shift) return { icon: "home-outline" };
  const index = shifts.findIndex(({ id }) => id === shift.id);
  return {
    icon: getShiftIcon(shift),
    category: SHIFT_CATEGORIES[index % SHIFT_CATEGORIES.length],
  };
}

function getShiftIcon(shift: WorkShift): IconName {
  if (isNightShift(shift)) return "weather-night";
  return shift.startTime < "12:00" ? "white-balance-sunny" : "weather-sunset";
}
