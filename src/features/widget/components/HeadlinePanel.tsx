import type { ReactElement } from "react";
import {
  type ColorProp,
  FlexWidget,
  type FlexWidgetStyle,
} from "react-native-android-widget";

import {
  skyColors,
  skyGradients,
  spacing,
} from "../../../components/theme/tokens";
import type { WidgetAlarm, WidgetMessage } from "../widgetContent";
import type { WidgetTheme } from "../widgetTheme";
import { WidgetFill } from "./WidgetFill";
import { WidgetIcon } from "./WidgetIcon";
import { WidgetRow } from "./WidgetRow";
import { WidgetText } from "./WidgetText";

/** From the baseline to the bottom of a `WidgetText`. */
const DESCENT_EM = 0.34;
const MAX_CAPTION_SIZE = 13;

interface HeadlineProps<Headline> {
  headline: Headline;
  /** True when the panel fills the widget. */
  isAlone: boolean;
  theme: WidgetTheme;
}

export function HeadlinePanel({
  headline,
  ...props
}: HeadlineProps<WidgetAlarm | WidgetMessage>): ReactElement {
  const { isWide, colors, metrics } = props.theme;
  const [from, to] = skyGradients.dawn;
  const isAlarm = "digits" in headline;
  const size: FlexWidgetStyle = isWide
    ? { width: 0, height: "match_parent" }
    : { width: "match_parent", height: 0 };
  const background: FlexWidgetStyle =
    !isAlarm && headline.isWarning
      ? { backgroundColor: colors.errorContainer as ColorProp }
      : { backgroundGradient: { from, to, orientation: "TOP_BOTTOM" } };
  return (
    <FlexWidget
      style={{
        ...size,
        ...background,
        ...PANEL_STYLE,
        paddingHorizontal: metrics.padding,
      }}
    >
      {isAlarm ? (
        <AlarmHeadline headline={headline} {...props} />
      ) : (
        <MessageHeadline headline={headline} {...props} />
      )}
    </FlexWidget>
  );
}

function AlarmHeadline({
  headline: { day, digits, period, title },
  theme,
}: HeadlineProps<WidgetAlarm>): ReactElement {
  const { isRtl, isWide } = theme;
  const { clockSize, textSize } = theme.metrics;
  const captionSize = Math.min(textSize, MAX_CAPTION_SIZE);
  const style: FlexWidgetStyle = {
    width: "match_parent",
    alignItems: isRtl ? "flex-end" : "flex-start",
  };
  return (
    <FlexWidget style={style}>
      <WidgetRow isRtl={isRtl} style={{ flexGap: spacing.xs }}>
        <WidgetIcon
          name="alarm"
          size={captionSize + 3}
          color={skyColors.accent}
        />
        <WidgetFill isRtl={isRtl}>
          <WidgetText text={day} size={captionSize} color={skyColors.text} />
        </WidgetFill>
      </WidgetRow>
      <WidgetRow isRtl={isRtl} style={CLOCK_ROW_STYLE}>
        <WidgetText
          text={digits}
          size={clockSize}
          color={skyColors.text}
          weight="regular"
        />
        {period !== null && (
          <FlexWidget
            style={{ marginBottom: (clockSize - captionSize) * DESCENT_EM }}
          >
            <WidgetText
              text={period}
              size={captionSize}
              color={skyColors.text}
            />
          </FlexWidget>
        )}
      </WidgetRow>
      {isWide && (
        <WidgetText
          text={title}
          size={captionSize}
          color={skyColors.text}
          weight="regular"
        />
      )}
    </FlexWidget>
  );
}

function MessageHeadline({
  headline: { icon, title, isWarning },
  isAlone,
  theme,
}: HeadlineProps<WidgetMessage>): ReactElement {
  const { isWide, colors, metrics } = theme;
  const hasFullHeight = isAlone || isWide;
  const style: FlexWidgetStyle = {
    width: "match_parent",
    alignItems: "center",
    flexGap: hasFullHeight ? spacing.xs : 0,
  };
  return (
    <FlexWidget style={style}>
      <WidgetIcon
        name={icon}
        size={metrics.clockSize * (hasFullHeight ? 1 : 0.7)}
        color={isWarning ? colors.onErrorContainer : skyColors.accent}
      />
      <WidgetText
        text={title}
        size={metrics.textSize}
        color={isWarning ? colors.onErrorContainer : skyColors.text}
        maxLines={3}
        style={CENTERED_TEXT_STYLE}
      />
    </FlexWidget>
  );
}

const PANEL_STYLE = { flex: 5, justifyContent: "center" } as const;
const CLOCK_ROW_STYLE = {
  flexGap: spacing.xs,
  alignItems: "flex-end",
} as const;
const CENTERED_TEXT_STYLE = { textAlign: "center" } as const;
