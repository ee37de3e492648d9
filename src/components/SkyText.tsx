import type { ComponentProps, ReactNode } from "react";

import { AppText } from "./AppText";
import { skyColors } from "./theme/tokens";

/** Text on a sky gradient. */
export function SkyText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      color={props.isMuted ? skyColors.mutedText : skyColors.text}
      {...props}
    />
  );
}
