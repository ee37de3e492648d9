import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "./AppButton";
import { Card } from "./Card";
import { IconAction } from "./IconAction";
import { ListRow, type ListRowContent } from "./ListRow";
import { Row } from "./Row";
import { spacing } from "./theme/tokens";

type PromptAction = Pick<
  ComponentProps<typeof AppButton>,
  "label" | "onPress" | "testID"
>;

interface PromptCardProps extends ListRowContent {
  action: PromptAction;
  secondaryAction?: PromptAction;
  /** Shown as a close icon. */
  dismissAction?: PromptAction;
}

/** A question or an announcement in a card, with its answers. */
export function PromptCard({
  action,
  secondaryAction,
  dismissAction,
  testID,
  ...content
}: PromptCardProps): ReactNode {
  return (
    <Card isList testID={testID}>
      <ListRow
        {...content}
        trailing={
          dismissAction && (
            <View style={styles.dismiss}>
              <IconAction icon="close" {...dismissAction} />
            </View>
          )
        }
      />
      <Row wraps gap="xs" style={styles.actions}>
        {secondaryAction && <AppButton variant="text" {...secondaryAction} />}
        <AppButton variant="tonal" {...action} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dismiss: { marginEnd: -spacing.md },
  actions: {
    justifyContent: "flex-end",
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
