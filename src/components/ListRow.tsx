import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { CategoryIcon } from "./CategoryIcon";
import { Icon, type IconName } from "./Icon";
import { Fill } from "./Row";
import { type Category, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";
import { useHasLargeText } from "./useHasLargeText";

export interface ListRowContent {
  title: string;
  description?: string;
  icon?: IconName;
  category?: Category;
  testID?: string;
}

interface ListRowProps extends ListRowContent, AccessibilityProps {
  onPress?: () => void;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  category,
  onPress,
  trailing,
  ...viewProps
}: ListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const rowStyle = [styles.row, hasLargeText && styles.wrapping];
  const content = (
    <>
      {icon && !hasLargeText && (
        <CategoryIcon icon={icon} category={category} />
      )}
      <Fill accessible={!onPress} style={hasLargeText && styles.wideText}>
        <AppText variant="titleSmall">{title}</AppText>
        {description !== undefined && (
          <AppText variant="bodySmall" isMuted>
            {description}
          </AppText>
        )}
      </Fill>
    </>
  );
  if (!onPress) {
    return (
      <View style={rowStyle} {...viewProps}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable style={rowStyle} onPress={onPress} {...viewProps}>
      {content}
      {trailing ?? <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // Together these move a wide trailing element below the text.
  wrapping: { flexWrap: "wrap", alignContent: "center", rowGap: spacing.xs },
  wideText: { minWidth: "65%" },
});
