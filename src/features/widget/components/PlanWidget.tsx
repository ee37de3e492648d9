import type { ReactElement } from "react";
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
} from "react-native-android-widget";

import { radius } from "../../../components/theme/tokens";
import type { WidgetContent } from "../widgetContent";
import type { WidgetTheme } from "../widgetTheme";
import { HeadlinePanel } from "./HeadlinePanel";
import { ItemRow } from "./ItemRow";
import { WidgetRow } from "./WidgetRow";

interface PlanWidgetProps {
  content: WidgetContent;
  theme: WidgetTheme;
}

/**
 * The library calls these components as plain functions, so they can use no
 * hook or fragment and must return an element.
 */
export function PlanWidget({
  content: { headline, items, accessibilityLabel },
  theme,
}: PlanWidgetProps): ReactElement {
  const { isWide, isRtl, colors, metrics } = theme;
  const panel = (
    <HeadlinePanel
      headline={headline}
      isAlone={items.length === 0}
      theme={theme}
    />
  );
  const list = items.length > 0 && (
    <FlexWidget
      style={{
        ...(isWide ? { width: 0, flex: 6 } : { width: "match_parent" }),
        paddingHorizontal: metrics.padding,
        paddingVertical: metrics.padding / 2,
      }}
    >
      {items.map((item, index) => (
        <ItemRow key={index} item={item} theme={theme} />
      ))}
    </FlexWidget>
  );
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={accessibilityLabel}
      style={{
        ...FRAME_STYLE,
        backgroundColor: colors.surface as ColorProp,
      }}
    >
      {isWide ? (
        <WidgetRow isRtl={isRtl} style={FULL_SIZE}>
          {panel}
          {list}
        </WidgetRow>
      ) : (
        <FlexWidget style={FULL_SIZE}>
          {panel}
          {list}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const FULL_SIZE = { width: "match_parent", height: "match_parent" } as const;
const FRAME_STYLE: FlexWidgetStyle = {
  ...FULL_SIZE,
  borderRadius: radius.card,
  overflow: "hidden",
};
