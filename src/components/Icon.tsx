import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import type { ReactNode } from "react";
import { I18nManager, StyleSheet } from "react-native";

import { useAppTheme } from "./theme/themes";

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: IconName[] = [
  "arrow-left",
  "arrow-right",
  "chevron-left",
  "chevron-right",
  "open-in-new",
  "send",
  "skip-next",
  "undo",
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. Directional icons mirror in a right-to-left layout. */
export function Icon({ name, size = 24, color }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  const isMirrored = I18nManager.isRTL && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={[{ lineHeight: size }, isMirrored && styles.mirrored]}
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
