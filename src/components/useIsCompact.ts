import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** True on a narrow phone, or where large text leaves as little room as one. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) < MIN_REGULAR_WIDTH;
}
