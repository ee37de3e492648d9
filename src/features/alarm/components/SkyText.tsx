import type { ComponentProps, ReactNode } from "react";

import { AppText } from "../../../components/AppText";
import { skyColors } from "../../../components/theme/tokens";

/** Centred text on the sky gradient. */
export function SkyText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText color={skyColors.text} isCentered {...props} />;
}
