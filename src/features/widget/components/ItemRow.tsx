import type { ReactElement } from "react";
import { type ColorProp, FlexWidget } from "react-native-android-widget";

import { radius, spacing } from "../../../components/theme/tokens";
import type { WidgetItem } from "../widgetContent";
import type { WidgetTheme } from "../widgetTheme";
import { WidgetFill } from "./WidgetFill";
import { WidgetIcon } from "./WidgetIcon";
import { WidgetRow } from "./WidgetRow";
import { WidgetText } from "./WidgetText";

interface ItemRowProps {
  item: WidgetItem;
  theme: WidgetTheme;
}

export function ItemRow({ item, theme }: ItemRowProps): ReactElement {
  const { isRtl, isWide, colors, categories } = theme;
  const { rowHeight, textSize } = theme.metrics;
  const { foreground, container } = categories[item.category];
  const title = (
    <WidgetText text={item.title} size={textSize} color={colors.onSurface} />
  );
  const time = (
    <WidgetText
      text={item.time}
      size={textSize}
      color={foreground}
      weight="semiBold"
    />
  );

  if (!isWide) {
    return (
      <WidgetRow
        isRtl={isRtl}
        style={{ height: rowHeight, flexGap: spacing.xs }}
      >
        <WidgetFill isRtl={isRtl}>{title}</WidgetFill>
        {time}
      </WidgetRow>
    );
  }
  return (
    <WidgetRow isRtl={isRtl} style={{ height: rowHeight, flexGap: spacing.sm }}>
      <FlexWidget
        style={{
          padding: textSize / 2,
          borderRadius: radius.pill,
          backgroundColor: container as ColorProp,
        }}
      >
        <WidgetIcon name={item.icon} size={textSize * 1.5} color={foreground} />
      </FlexWidget>
      <WidgetFill isRtl={isRtl}>
        {title}
        {time}
      </WidgetFill>
    </WidgetRow>
  );
}
