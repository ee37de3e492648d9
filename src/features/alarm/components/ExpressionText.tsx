import type { ComponentProps, ReactNode } from "react";

import { AppText } from "../../../components/AppText";
import { isolateLeftToRight } from "../../../core/i18n/Formatter";

interface ExpressionTextProps extends Omit<
  ComponentProps<typeof AppText>,
  "children"
> {
  expression: string;
}

/** Arithmetic in a left-to-right isolate, so that Arabic does not reorder its operands. */
export function ExpressionText({
  expression,
  ...textProps
}: ExpressionTextProps): ReactNode {
  return (
    <AppText isCentered {...textProps}>
      {isolateLeftToRight(expression)}
    </AppText>
  );
}
