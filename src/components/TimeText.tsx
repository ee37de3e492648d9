import type { ComponentProps, ReactNode } from "react";

import { useFormatter } from "../atoms/i18n";
import type { LocalTime, Timestamp } from "../models/time";
import { AppText } from "./AppText";

interface TimeTextProps extends Omit<
  ComponentProps<typeof AppText>,
  "children"
> {
  time: Timestamp | LocalTime;
}

/** A large time whose AM or PM is set small, so that both clock formats fit. */
export function TimeText({
  time,
  variant = "displaySmall",
  ...textProps
}: TimeTextProps): ReactNode {
  const { digits, period } = useFormatter().splitTime(time);
  return (
    <AppText variant={variant} {...textProps}>
      {digits}
      {period && (
        <AppText
          variant="titleSmall"
          color={textProps.color}
          maxFontSizeMultiplier={1.1}
        >{`\u00a0${period}`}</AppText>
      )}
    </AppText>
  );
}
