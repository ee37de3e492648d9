import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Timestamp } from "../models/time";
import { SkyText } from "./SkyText";
import { skyColors, spacing } from "./theme/tokens";
import { TimeText } from "./TimeText";
import { useIsCompact } from "./useIsCompact";

interface SkyHeadlineProps {
  title: string;
  time: Timestamp;
}

/** The name and time of the next event, on a sky gradient. */
export function SkyHeadline({ title, time }: SkyHeadlineProps): ReactNode {
  const variant = useIsCompact() ? "titleLarge" : "headlineMedium";
  return (
    <View style={styles.headline}>
      <SkyText variant={variant} style={styles.title}>
        {title}
      </SkyText>
      <TimeText variant={variant} color={skyColors.accent} time={time} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  title: { flexShrink: 1 },
});
