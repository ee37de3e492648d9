import type { ReactNode } from "react";
import { ScrollView, StatusBar, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Sky } from "./Sky";
import { type SkyPhase, spacing } from "./theme/tokens";

interface SkyScreenProps {
  phase: SkyPhase;
  children: ReactNode;
  testID: string;
}

/** A full-screen sky without an app bar. It needs no navigator. */
export function SkyScreen({
  phase,
  children,
  testID,
}: SkyScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Sky phase={phase} style={styles.screen} testID={testID}>
      <StatusBar barStyle="light-content" />
      <ScrollView
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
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
});
