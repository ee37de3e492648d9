import type { ComponentProps, ReactNode } from "react";

import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { Fill, Row } from "./Row";

type PageAction = Omit<ComponentProps<typeof IconAction>, "icon">;

interface PeriodPagerProps {
  title: string;
  subtitle: string | null;
  previousAction: PageAction;
  nextAction: PageAction;
  testID?: string;
}

/** Names a day, week or month between the arrows that lead to its neighbours. */
export function PeriodPager({
  title,
  subtitle,
  previousAction,
  nextAction,
  testID,
}: PeriodPagerProps): ReactNode {
  return (
    <Row gap="xs">
      <IconAction icon="chevron-left" {...previousAction} />
      <Fill aria-live="polite" testID={testID}>
        <AppText variant="titleMedium" role="heading" isCentered>
          {title}
        </AppText>
        {subtitle !== null && (
          <AppText variant="bodySmall" isMuted isCentered>
            {subtitle}
          </AppText>
        )}
      </Fill>
      <IconAction icon="chevron-right" {...nextAction} />
    </Row>
  );
}
