import type { ReactElement } from "react";
import {
  type ColorProp,
  TextWidget,
  type TextWidgetStyle,
} from "react-native-android-widget";

import { fontFamilies } from "../../../components/theme/tokens";

/** Android makes a line of this font 1.66 em tall. The margins trim it to 1.3 em. */
const TOP_MARGIN_EM = -0.12;
const BOTTOM_MARGIN_EM = -0.24;

interface WidgetTextProps {
  text: string;
  size: number;
  color: string;
  weight?: "regular" | "medium" | "semiBold";
  maxLines?: number;
  style?: TextWidgetStyle;
}

/** Ignores the system's font scale, because the widget cannot grow or scroll. */
export function WidgetText({
  text,
  size,
  color,
  weight = "medium",
  maxLines = 1,
  style,
}: WidgetTextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{
        fontFamily: fontFamilies[weight],
        fontSize: size,
        color: color as ColorProp,
        marginTop: size * TOP_MARGIN_EM,
        marginBottom: size * BOTTOM_MARGIN_EM,
        ...style,
      }}
    />
  );
}
