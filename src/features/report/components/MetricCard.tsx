import type { ReactNode } from "react";

import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { MetricHeader, type MetricHeaderProps } from "./MetricHeader";

interface MetricCardProps extends MetricHeaderProps {
  emptyHint: string;
  /** Opens the screen on which the user records this metric. */
  onOpenFeature: () => void;
  children: ReactNode;
}

/** Collapses to a link while the metric has no value in either week. */
export function MetricCard({
  emptyHint,
  onOpenFeature,
  children,
  ...headerProps
}: MetricCardProps): ReactNode {
  const { icon, category, title, value, change, testID } = headerProps;
  if (value === 0 && !change?.previousValue) {
    return (
      <Card isList>
        <ListRow
          icon={icon}
          category={category}
          title={title}
          description={emptyHint}
          onPress={onOpenFeature}
          testID={testID}
        />
      </Card>
    );
  }
  return (
    <Card>
      <MetricHeader {...headerProps} />
      {value > 0 && children}
    </Card>
  );
}
