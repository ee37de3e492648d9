import {
  darkCategories,
  darkColors,
  lightCategories,
  lightColors,
} from "../../components/theme/tokens";
import type { WidgetBounds } from "../../core/platform/WidgetService";

const MIN_WIDE_WIDTH = 240;
const MIN_REGULAR_HEIGHT = 160;
const MIN_REGULAR_WIDTH = { narrow: 140, wide: 310 };

/** In dp. `compact` fits the providers' minimum sizes, 110 × 110 and 250 × 110. */
const METRICS = {
  narrow: {
    compact: { padding: 8, clockSize: 24, textSize: 11, rowHeight: 21 },
    regular: { padding: 12, clockSize: 32, textSize: 13, rowHeight: 28 },
  },
  wide: {
    compact: { padding: 10, clockSize: 26, textSize: 12, rowHeight: 44 },
    regular: { padding: 14, clockSize: 32, textSize: 15, rowHeight: 62 },
  },
};

export interface WidgetTheme {
  isRtl: boolean;
  isWide: boolean;
  colors: typeof lightColors;
  categories: typeof lightCategories;
  metrics: typeof METRICS.wide.regular;
}

export function getWidgetTheme(
  { width, height }: WidgetBounds,
  isDark: boolean,
  isRtl: boolean,
): WidgetTheme {
  const shape = width >= MIN_WIDE_WIDTH ? "wide" : "narrow";
  const isRegular =
    height >= MIN_REGULAR_HEIGHT && width >= MIN_REGULAR_WIDTH[shape];
  return {
    isRtl,
    isWide: shape === "wide",
    colors: isDark ? darkColors : lightColors,
    categories: isDark ? darkCategories : lightCategories,
    metrics: METRICS[shape][isRegular ? "regular" : "compact"],
  };
}
