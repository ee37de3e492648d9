import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { spacing } from "./theme/tokens";

/** Small print below a card, aligned with the section headers. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText variant="bodySmall" isMuted style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
