import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 780;

/** True where the full-size clock, problem and keypad do not fit together. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
