import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { CategoryIcon } from "./CategoryIcon";
import type { IconName } from "./Icon";
import { Row } from "./Row";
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
  ...touchableProps
}: FeatureCardProps): ReactNode {
  const { colors } = useAppTheme();
  const isCompact = useIsCompact();
  return (
    <Touchable
      style={[
        styles.card,
        isCompact ? styles.fullWidth : styles.halfWidth,
        { backgroundColor: colors.surface },
      ]}
      {...touchableProps}
    >
      <Row gap="xs" style={styles.header}>
        <CategoryIcon icon={icon} category={category} size={48} />
        {tag}
      </Row>
      <AppText variant="titleMedium">{title}</AppText>
      <AppText variant="bodySmall" isMuted>
        {summary}
      </AppText>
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
  halfWidth: { flexBasis: "40%", minHeight: 164 },
  fullWidth: { flexBasis: "100%" },
  header: { justifyContent: "space-between", marginBottom: spacing.md },
});
