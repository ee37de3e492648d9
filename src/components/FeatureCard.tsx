import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { CategoryIcon } from "./CategoryIcon";
import type { IconName } from "./Icon";
import { Fill, Row } from "./Row";
import { useAppTheme } from "./theme/themes";
import { type Category, radius, spacing } from "./theme/tokens";
import { Touchable } from "./Touchable";
import { useIsCompact } from "./useIsCompact";

interface FeatureCardProps {
  icon: IconName;
  category: Category;
  title: string;
  summary: string;
  tag?: ReactNode;
  /** Spans both columns, as every card does on a compact screen. */
  isWide?: boolean;
  onPress: () => void;
  testID: string;
}

/** A tile of the More tab, with a live summary of its feature. */
export function FeatureCard({
  icon,
  category,
  title,
  summary,
  tag,
  isWide,
  ...touchableProps
}: FeatureCardProps): ReactNode {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }];
  const categoryIcon = (
    <CategoryIcon icon={icon} category={category} size={48} />
  );
  const titleText = (
    <AppText variant="titleMedium" style={styles.title}>
      {title}
    </AppText>
  );
  const summaryText = (
    <AppText variant="bodySmall" isMuted>
      {summary}
    </AppText>
  );

  if (isWide || isCompact) {
    return (
      <Touchable style={[cardStyle, styles.wide]} {...touchableProps}>
        {categoryIcon}
        <Fill>
          <Row wraps gap="xs" style={styles.header}>
            {titleText}
            {tag}
          </Row>
          {summaryText}
        </Fill>
      </Touchable>
    );
  }
  return (
    <Touchable style={[cardStyle, styles.narrow]} {...touchableProps}>
      <Row gap="xs" style={[styles.header, styles.iconRow]}>
        {categoryIcon}
        {tag}
      </Row>
      {titleText}
      {summaryText}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignSelf: "stretch",
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  narrow: { flexBasis: "40%", minHeight: 180 },
  wide: {
    flexBasis: "100%",
    minHeight: 96,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  header: { justifyContent: "space-between" },
  iconRow: { marginBottom: spacing.xl },
  title: { flexShrink: 1 },
});
