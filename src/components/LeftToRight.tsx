import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";

const LEFT_TO_RIGHT: ViewStyle = { direction: "ltr" };

/** Keeps clock faces, arithmetic and keypads from mirroring in Arabic. */
export function LeftToRight({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[LEFT_TO_RIGHT, style]} {...viewProps} />;
}
