import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useAppTheme } from "../../../components/theme/themes";
import { radius, spacing } from "../../../components/theme/tokens";

interface CardSegmentProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Wraps a row of a virtualized list, so that the rows together form one card. */
export function CardSegment({
  index,
  rowCount,
  children,
}: CardSegmentProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider horizontalInset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    paddingTop: spacing.xs,
    borderTopStartRadius: radius.card,
    borderTopEndRadius: radius.card,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomStartRadius: radius.card,
    borderBottomEndRadius: radius.card,
  },
});
