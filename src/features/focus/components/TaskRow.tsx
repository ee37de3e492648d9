import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { DoneToggle } from "../../../components/DoneToggle";
import { Fill } from "../../../components/Row";
import { Tag } from "../../../components/Tag";
import { useAppTheme } from "../../../components/theme/themes";
import { radius, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { MINUTE_MS } from "../../../domain/time/units";
import type { FocusTask } from "../../../models/focus";
import { useTaskActions } from "../hooks/useTaskActions";
import { reopenTask } from "../taskCommands";

interface TaskRowProps extends AccessibilityProps {
  task: FocusTask;
  onPress: () => void;
  handle?: ReactNode;
}

export function TaskRow({
  task,
  handle,
  ...touchableProps
}: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatShortDuration } = useFormatter();
  const { runCommand, completeWithUndo } = useTaskActions(task);
  const isDone = task.state === "done";
  const focusedMin = Math.floor(task.focusedMs / MINUTE_MS);

  return (
    <View
      style={[
        styles.row,
        !handle && styles.withoutHandle,
        { backgroundColor: colors.surface },
      ]}
    >
      <DoneToggle
        title={task.title}
        isDone={isDone}
        onChange={() => (isDone ? runCommand(reopenTask) : completeWithUndo())}
        testID={`task-done-${task.id}`}
      />
      <Touchable
        style={styles.content}
        testID={`task-${task.id}`}
        {...touchableProps}
      >
        <Fill>
          <AppText
            variant="titleSmall"
            isMuted={isDone}
            testID={`${task.state}-task-title`}
          >
            {task.title}
          </AppText>
        </Fill>
        {task.isUrgent && !isDone && (
          <Tag label={t("focus.urgent")} category="gym" />
        )}
        {isDone && focusedMin > 0 && (
          <AppText variant="bodySmall" isMuted>
            {formatShortDuration(focusedMin)}
          </AppText>
        )}
      </Touchable>
      {handle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
  },
  withoutHandle: { paddingEnd: spacing.lg },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
