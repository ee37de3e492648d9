import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  type AccessibilityActionEvent,
  AccessibilityInfo,
  StyleSheet,
  View,
} from "react-native";
import Sortable from "react-native-sortables";

import { Icon } from "../../../components/Icon";
import { MIN_TOUCH_SIZE } from "../../../components/theme/tokens";
import type { FocusTask } from "../../../models/focus";
import { useTaskActions } from "../hooks/useTaskActions";
import { moveTask } from "../taskCommands";
import { TaskRow } from "./TaskRow";

interface InboxRowProps {
  task: FocusTask;
  index: number;
  taskCount: number;
  onEdit: () => void;
}

export function InboxRow({
  task,
  index,
  taskCount,
  onEdit,
}: InboxRowProps): ReactNode {
  const { t } = useTranslation();
  const { runCommand } = useTaskActions(task);
  const moves = [
    { name: "moveUp", label: t("focus.moveUp"), toIndex: index - 1 },
    { name: "moveDown", label: t("focus.moveDown"), toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < taskCount);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === nativeEvent.actionName);
    if (
      move &&
      runCommand((database) => moveTask(database, task.id, move.toIndex))
    ) {
      AccessibilityInfo.announceForAccessibility(
        t("focus.moved", { position: move.toIndex + 1, total: taskCount }),
      );
    }
  }

  return (
    <TaskRow
      task={task}
      onPress={onEdit}
      accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={handleAction}
      handle={
        <Sortable.Handle>
          <View style={styles.handle} testID={`task-handle-${task.id}`}>
            <Icon name="drag-horizontal-variant" />
          </View>
        </Sortable.Handle>
      }
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
