import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { Fill, Row } from "./Row";
import { spacing } from "./theme/tokens";

interface SectionHeaderProps {
  title: string;
  action?: ReactNode;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Fill>
        <AppText variant="titleMedium" role="heading">
          {title}
        </AppText>
      </Fill>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: spacing.xxl, paddingStart: spacing.xs },
});
