import type { ReactNode } from "react";
import { StyleSheet, type TextProps } from "react-native";
import { type MD3TypescaleKey, Text } from "react-native-paper";

import { useAppTheme } from "./theme/themes";

interface AppTextProps extends TextProps {
  children: ReactNode;
  variant?: `${MD3TypescaleKey}`;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = "bodyMedium",
  color,
  isMuted,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  const themeColor = isMuted ? colors.onSurfaceVariant : colors.onSurface;
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        { color: color ?? themeColor },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

/** Large variants grow less than body text, as in the phones' own type scales. */
function getMaxFontScale(variant: string): number {
  if (variant.startsWith("display")) return 1.1;
  if (variant.startsWith("headline")) return 1.5;
  return variant === "titleLarge" ? 1.7 : 2;
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
