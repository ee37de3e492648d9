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
      // Display sizes are already large, and must fit rings and cards.
      maxFontSizeMultiplier={variant.startsWith("display") ? 1.1 : 2}
      style={[
        { color: color ?? themeColor },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
});
