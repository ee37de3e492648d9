export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { chip: 12, card: 20, hero: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** PostScript names. Select a weight by family, never with fontWeight. */
export const fontFamilies = {
  light: "IBMPlexSansArabic-Light",
  regular: "IBMPlexSansArabic-Regular",
  medium: "IBMPlexSansArabic-Medium",
  semiBold: "IBMPlexSansArabic-SemiBold",
  naskh: "NotoNaskhArabic-Regular",
} as const;

export const lightColors = {
  primary: "#006970",
  onPrimary: "#ffffff",
  primaryContainer: "#c6eef1",
  onPrimaryContainer: "#002022",
  secondary: "#4a6365",
  onSecondary: "#ffffff",
  secondaryContainer: "#cce8ea",
  onSecondaryContainer: "#051f22",
  tertiary: "#865300",
  onTertiary: "#ffffff",
  tertiaryContainer: "#ffe4c8",
  onTertiaryContainer: "#2b1700",
  error: "#ba1a1a",
  onError: "#ffffff",
  errorContainer: "#ffdad6",
  onErrorContainer: "#410002",
  background: "#f2f6f6",
  surface: "#ffffff",
  surfaceVariant: "#e3ecec",
  onSurface: "#161d1e",
  onSurfaceVariant: "#4d5859",
  outline: "#6f797a",
  outlineVariant: "#d3dddd",
};

export const darkColors: typeof lightColors = {
  primary: "#73d5df",
  onPrimary: "#00363b",
  primaryContainer: "#004f55",
  onPrimaryContainer: "#bbf8ff",
  secondary: "#b1cbce",
  onSecondary: "#1c3437",
  secondaryContainer: "#2a4447",
  onSecondaryContainer: "#cce8ea",
  tertiary: "#ffb960",
  onTertiary: "#472a00",
  tertiaryContainer: "#4d2e00",
  onTertiaryContainer: "#ffddb8",
  error: "#ffb4ab",
  onError: "#690005",
  errorContainer: "#93000a",
  onErrorContainer: "#ffdad6",
  background: "#0c1516",
  surface: "#182324",
  surfaceVariant: "#263334",
  onSurface: "#e3e9e9",
  onSurfaceVariant: "#aab6b7",
  outline: "#899393",
  outlineVariant: "#303d3e",
};

export const lightCategories = {
  wake: { foreground: "#865300", container: "#ffe4c8" },
  sleep: { foreground: "#5557a1", container: "#e8e6ff" },
  meal: { foreground: "#9c450e", container: "#ffe2d6" },
  work: { foreground: "#48617a", container: "#d9eaff" },
  gym: { foreground: "#9d3e51", container: "#ffe1e3" },
  prayer: { foreground: "#1b6b45", container: "#d3f0dc" },
  water: { foreground: "#006590", container: "#d4ebff" },
};

export const darkCategories: typeof lightCategories = {
  wake: { foreground: "#ffb960", container: "#402b0e" },
  sleep: { foreground: "#c1c1ff", container: "#2b2c5c" },
  meal: { foreground: "#ffb692", container: "#4a2513" },
  work: { foreground: "#afc9e7", container: "#1d374f" },
  gym: { foreground: "#ffb2bc", container: "#4f1f2b" },
  prayer: { foreground: "#8ad7a7", container: "#123b27" },
  water: { foreground: "#88ceff", container: "#0b354b" },
};

export type Category = keyof typeof lightCategories;

export const skyGradients = {
  dawn: ["#2b2b74", "#a8482c"],
  day: ["#004f55", "#0a7a84"],
  dusk: ["#3a2463", "#94403f"],
  night: ["#0f1240", "#31337b"],
} as const;

export type SkyPhase = keyof typeof skyGradients;

/** Colours on a sky gradient, which is dark in both themes. */
export const skyColors = {
  text: "#ffffff",
  mutedText: "rgba(255, 255, 255, 0.92)",
  accent: "#ffc878",
  onAccent: "#2b1700",
  surface: "rgba(255, 255, 255, 0.14)",
  outline: "rgba(255, 255, 255, 0.32)",
  well: "rgba(0, 0, 0, 0.24)",
} as const;
