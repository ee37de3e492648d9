import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { currentMinuteAtom } from "../../../atoms/clock";
import { getSkyPhase } from "../../../components/Sky";
import { SkyScreen } from "../../../components/SkyScreen";
import { SkyText } from "../../../components/SkyText";
import { spacing } from "../../../components/theme/tokens";
import { useIsShortWindow } from "../hooks/useIsShortWindow";
import { StepCaption } from "./StepCaption";

interface StepScreenProps {
  /** Above the title. */
  header?: ReactNode;
  title?: string;
  message?: ReactNode;
  /** Centred in the remaining space. */
  children: ReactNode;
  footer: ReactNode;
  testID: string;
}

/** The layout of every step of the waking sequence. */
export function StepScreen({
  header,
  title,
  message,
  children,
  footer,
  testID,
}: StepScreenProps): ReactNode {
  const phase = getSkyPhase(useAtomValue(currentMinuteAtom));
  const isShort = useIsShortWindow();
  return (
    <SkyScreen
      phase={phase}
      footer={<View style={styles.footer}>{footer}</View>}
      testID={testID}
    >
      <View>
        {header}
        {title !== undefined && (
          <SkyText
            isCentered
            variant={isShort ? "headlineMedium" : "headlineLarge"}
            role="heading"
            style={isShort ? styles.shortTitle : styles.title}
          >
            {title}
          </SkyText>
        )}
        {message !== undefined && (
          <StepCaption variant="titleSmall">{message}</StepCaption>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 44 },
  shortTitle: { marginTop: spacing.md },
  body: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  footer: { gap: spacing.md },
});
