import { configureFonts, type MD3Theme, useTheme } from "react-native-paper";

import {
  darkCategories,
  darkColors,
  fontFamilies,
  lightCategories,
  lightColors,
  skyColors,
} from "./tokens";

export interface AppTheme extends MD3Theme {
  categories: typeof lightCategories;
}

type TextStyle = MD3Theme["fonts"]["bodyMedium"];

/** Letter spacing is 0 because any other value breaks the joins of Arabic. */
function createTextStyle(
  weight: keyof typeof fontFamilies,
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return {
    fontFamily: fontFamilies[weight],
    fontWeight: undefined,
    fontSize,
    lineHeight,
    letterSpacing: 0,
  };
}

const typeScale = configureFonts({
  config: {
    displayLarge: createTextStyle("light", 84, 104),
    displayMedium: createTextStyle("regular", 52, 68),
    displaySmall: createTextStyle("medium", 38, 50),
    headlineLarge: createTextStyle("semiBold", 30, 44),
    headlineMedium: createTextStyle("semiBold", 26, 38),
    headlineSmall: createTextStyle("semiBold", 22, 32),
    titleLarge: createTextStyle("semiBold", 20, 30),
    titleMedium: createTextStyle("semiBold", 16, 24),
    titleSmall: createTextStyle("medium", 16, 24),
    bodyLarge: createTextStyle("regular", 16, 25),
    bodyMedium: createTextStyle("regular", 14, 22),
    bodySmall: createTextStyle("regular", 13, 20),
    labelLarge: createTextStyle("semiBold", 14, 22),
    labelMedium: createTextStyle("medium", 13, 20),
    labelSmall: createTextStyle("semiBold", 12, 18),
  },
});

const fonts = { ...typeScale, default: typeScale.bodyMedium };

/** Not derived from MD3LightTheme, whose import would bundle all of Paper. */
function createTheme(
  isDark: boolean,
  colors: typeof lightColors,
  inverseColors: typeof lightColors,
  categories: typeof lightCategories,
): AppTheme {
  const { surface } = colors;
  return {
    version: 3,
    isV3: true,
    dark: isDark,
    roundness: 4,
    animation: { scale: 1 },
    fonts,
    categories,
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      inverseSurface: inverseColors.surfaceVariant,
      inverseOnSurface: inverseColors.onSurface,
      inversePrimary: inverseColors.primary,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      shadow: "#000000",
      scrim: "#000000",
      backdrop: "rgba(4, 12, 13, 0.6)",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const themes = {
  light: createTheme(false, lightColors, darkColors, lightCategories),
  dark: createTheme(true, darkColors, lightColors, darkCategories),
};

/** Dark, with translucent cards through which a sky gradient shows. */
export const skyTheme = createTheme(
  true,
  {
    ...darkColors,
    surface: skyColors.well,
    secondaryContainer: skyColors.surface,
    onSurface: skyColors.text,
    onSurfaceVariant: skyColors.mutedText,
  },
  darkColors,
  darkCategories,
);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
