import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";
import { CategoryIcon } from "./CategoryIcon";
import type { IconName } from "./Icon";
import { Row } from "./Row";
import { Stepper } from "./Stepper";
import type { Category } from "./theme/tokens";
import { useIsCompact } from "./useIsCompact";

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  icon?: IconName;
  category?: Category;
}

/** A labelled stepper that wraps below its label where the row is too narrow. */
export function StepperRow({
  icon,
  category,
  ...stepperProps
}: StepperRowProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row wraps gap="sm" style={styles.row}>
      <Row style={styles.label}>
        {icon && !isCompact && <CategoryIcon icon={icon} category={category} />}
        <AppText variant="titleSmall" style={styles.label}>
          {stepperProps.label}
        </AppText>
      </Row>
      <Stepper {...stepperProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end" },
  label: { flexGrow: 1, flexShrink: 1 },
});
