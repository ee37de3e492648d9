import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { useAppTheme } from "./theme/themes";
import { type Category, radius } from "./theme/tokens";

interface TagProps {
  label: string;
  category: Category;
  testID?: string;
}

export function Tag({ label, category, testID }: TagProps): ReactNode {
  const { foreground, container } = useAppTheme().categories[category];
  return (
    <View style={[styles.tag, { backgroundColor: container }]} testID={testID}>
      <AppText
        variant="labelSmall"
        color={foreground}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.chip },
});
