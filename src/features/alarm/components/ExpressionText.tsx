import type { ComponentProps, ReactNode } from "react";

import { AppText } from "../../../components/AppText";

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
    <AppText isCentered {...textProps}>{`\u2066${expression}\u2069`}</AppText>
  );
}
