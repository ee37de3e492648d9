import type { ReactNode } from "react";

import { Card } from "./Card";
import { SectionHeader, type SectionHeaderProps } from "./SectionHeader";

interface ListSectionProps extends SectionHeaderProps {
  children: ReactNode;
}

/** A titled card of `ListRow` children. */
export function ListSection({
  children,
  ...headerProps
}: ListSectionProps): ReactNode {
  return (
    <>
      <SectionHeader {...headerProps} />
      <Card isList>{children}</Card>
    </>
  );
}
