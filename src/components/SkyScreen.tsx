import type { ReactNode } from "react";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Fill } from "./Row";
import { Sky } from "./Sky";
import { skyTheme } from "./theme/themes";
import { type SkyPhase, spacing } from "./theme/tokens";

interface SkyScreenProps {
  phase: SkyPhase;
  children: ReactNode;
  /** The primary action. It stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Drawn over the content, such as a `NoticeBar`. */
  overlay?: ReactNode;
  testID: string;
}

/**
 * A full-screen sky without an app bar. It needs no navigator. Its content
 * has `skyTheme`, so that no white card lights up a bedroom.
 */
export function SkyScreen({
  phase,
  children,
  footer,
  overlay,
  testID,
}: SkyScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Sky
      phase={phase}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
      testID={testID}
    >
      <StatusBar barStyle="light-content" />
      <ThemeProvider theme={skyTheme}>
        <Fill>
          <ScrollView
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
          >
            {children}
          </ScrollView>
          {overlay}
        </Fill>
        {footer && <View style={styles.footer}>{footer}</View>}
      </ThemeProvider>
    </Sky>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
  },
});
