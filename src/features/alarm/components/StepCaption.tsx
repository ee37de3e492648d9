import type { ComponentProps, ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SkyText } from "../../../components/SkyText";

/** The height that the tallest step needs at a font scale of 1. */
const MIN_WINDOW_HEIGHT = 568;

/** Grows with the font scale only as far as the problem, camera or ring stays in view. */
export function StepCaption(props: ComponentProps<typeof SkyText>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <SkyText
      isCentered
      maxFontSizeMultiplier={Math.max(1, height / MIN_WINDOW_HEIGHT)}
      {...props}
    />
  );
}
