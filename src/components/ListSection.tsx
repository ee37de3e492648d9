import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { SectionHeader } from "./SectionHeader";

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

/** A titled card of `ListRow` children. */
export function ListSection({ title, children }: ListSectionProps): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <Card isList>{children}</Card>
    </View>
  );
}
