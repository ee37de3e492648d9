import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FAB } from "react-native-paper";
import Animated, { useAnimatedRef } from "react-native-reanimated";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { EmptyState } from "../../../components/EmptyState";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { ListSection } from "../../../components/ListSection";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { spacing } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import { getCountdownEnd } from "../../../domain/focus/countdown";
import { activeTaskAtom, inboxTasksAtom } from "../atoms";
import { ActiveTaskCard } from "../components/ActiveTaskCard";
import { EditTaskSheet } from "../components/EditTaskSheet";
import { InboxList } from "../components/InboxList";
import { type NewTaskMode, NewTaskSheet } from "../components/NewTaskSheet";
import { TaskRow } from "../components/TaskRow";
import { useDaySummary } from "../hooks/useDaySummary";
import { useVisibleTime } from "../hooks/useVisibleTime";

export function FocusScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isCompact = useIsCompact();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const activeTask = useAtomValue(activeTaskAtom);
  const inboxTasks = useAtomValue(inboxTasksAtom);
  const now = useVisibleTime(activeTask && getCountdownEnd(activeTask));
  const { doneTasks, focusedMin } = useDaySummary(now);
  const [newTaskMode, setNewTaskMode] = useState<NewTaskMode | null>(null);
  const [editedTaskId, setEditedTaskId] = useState<number | null>(null);
  const editedTask = [activeTask, ...inboxTasks, ...doneTasks].find(
    (task) => task?.id === editedTaskId,
  );
  const addAction = {
    label: t("focus.addTask"),
    onPress: () => setNewTaskMode("addTask"),
  };
  const quickNoteAction = {
    label: t("focus.quickNote"),
    onPress: () => setNewTaskMode("quickNote"),
    testID: "quick-note",
  };
  const emptyState = doneTasks.length > 0 ? "allDone" : "empty";

  return (
    <Screen
      kind="tab"
      title={t("common.tabs.Focus")}
      subtitle={
        focusedMin > 0
          ? t("focus.focusedToday", { duration: formatDuration(focusedMin) })
          : undefined
      }
      // On a compact screen a floating button would cover the timer's controls.
      actions={
        activeTask &&
        isCompact && (
          <IconAction icon="lightning-bolt" isTonal {...quickNoteAction} />
        )
      }
      floatingAction={
        activeTask &&
        !isCompact && (
          <FAB
            icon={renderQuickNoteIcon}
            variant="tertiary"
            {...quickNoteAction}
          />
        )
      }
      scrolls={false}
      testID="focus-screen"
    >
      <GestureHandlerRootView>
        <Animated.ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.content}
        >
          {activeTask ? (
            <>
              <ActiveTaskCard
                task={activeTask}
                now={now}
                hasNextTask={inboxTasks.length > 0}
                onEdit={() => setEditedTaskId(activeTask.id)}
              />
              <SectionHeader
                title={t("focus.upNext")}
                action={{ ...addAction, icon: "plus", testID: "add-task" }}
              />
            </>
          ) : (
            <EmptyState
              icon={emptyState === "allDone" ? "check-all" : "timer-outline"}
              title={t(`focus.${emptyState}.title`)}
              message={t(`focus.${emptyState}.message`)}
              action={addAction}
              testID="no-tasks"
            />
          )}
          {inboxTasks.length > 0 && (
            <InboxList
              tasks={inboxTasks}
              scrollRef={scrollRef}
              onEdit={setEditedTaskId}
            />
          )}
          {activeTask && inboxTasks.length === 0 && (
            <Card>
              <AppText isMuted>{t("focus.emptyInbox")}</AppText>
            </Card>
          )}
          {doneTasks.length > 0 && (
            <ListSection
              title={t("focus.doneToday")}
              caption={t("focus.taskCount", { count: doneTasks.length })}
            >
              {doneTasks.map((task) => (
                <TaskRow
                  key={task.id}
                  task={task}
                  onPress={() => setEditedTaskId(task.id)}
                />
              ))}
            </ListSection>
          )}
        </Animated.ScrollView>
      </GestureHandlerRootView>
      {newTaskMode && (
        <NewTaskSheet mode={newTaskMode} onClose={() => setNewTaskMode(null)} />
      )}
      {editedTask && (
        <EditTaskSheet
          task={editedTask}
          onClose={() => setEditedTaskId(null)}
        />
      )}
    </Screen>
  );
}

function renderQuickNoteIcon({ color }: { color: string }): ReactNode {
  return <Icon name="lightning-bolt" color={color} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 88,
  },
});
