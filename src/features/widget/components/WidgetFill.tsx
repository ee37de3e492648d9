import type { ReactElement, ReactNode } from "react";
import { FlexWidget, type FlexWidgetStyle } from "react-native-android-widget";

interface WidgetFillProps {
  isRtl: boolean;
  children: ReactNode;
}

/** A column that takes the rest of a `WidgetRow`, aligned to the start. */
export function WidgetFill({ isRtl, children }: WidgetFillProps): ReactElement {
  const style: FlexWidgetStyle = {
    width: 0,
    flex: 1,
    alignItems: isRtl ? "flex-end" : "flex-start",
  };
  return <FlexWidget style={style}>{children}</FlexWidget>;
}
