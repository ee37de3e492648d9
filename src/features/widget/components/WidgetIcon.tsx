import codePointByName from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import type { ReactElement } from "react";
import { type ColorProp, TextWidget } from "react-native-android-widget";

import type { IconName } from "../../../components/Icon";

const ICON_FONT_FAMILY = "MaterialDesignIcons";

interface WidgetIconProps {
  name: IconName;
  size: number;
  color: string;
}

/** Not the library's `IconWidget`, which always follows the system's font scale. */
export function WidgetIcon({
  name,
  size,
  color,
}: WidgetIconProps): ReactElement {
  return (
    <TextWidget
      text={String.fromCodePoint(codePointByName[name])}
      allowFontScaling={false}
      style={{
        fontFamily: ICON_FONT_FAMILY,
        fontSize: size,
        color: color as ColorProp,
      }}
    />
  );
}
