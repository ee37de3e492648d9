import type { ReactElement } from "react";
import { FlexWidget, type FlexWidgetStyle } from "react-native-android-widget";

interface WidgetRowProps {
  isRtl: boolean;
  style?: FlexWidgetStyle;
  children: (ReactElement | false)[];
}

/** The library lays out detached views, always left to right, so this mirrors them. */
export function WidgetRow({
  isRtl,
  style,
  children,
}: WidgetRowProps): ReactElement {
  const rowStyle: FlexWidgetStyle = {
    width: "match_parent",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: isRtl ? "flex-end" : "flex-start",
    ...style,
  };
  return (
    <FlexWidget style={rowStyle}>
      {isRtl ? [...children].reverse() : children}
    </FlexWidget>
  );
}
