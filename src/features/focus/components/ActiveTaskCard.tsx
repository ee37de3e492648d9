import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useFormatter } from "../../../atoms/i18n";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { IconAction } from "../../../components/IconAction";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { spacing } from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import {
  canAdjustDuration,
  COUNTDOWN_STEP_MIN,
  getCountdownStatus,
} from "../../../domain/focus/countdown";
import type { FocusTask } from "../../../models/focus";
import type { Timestamp } from "../../../models/time";
import { useTaskActions } from "../hooks/useTaskActions";
import {
  createDurationCommand,
  pauseCountdown,
  skipTask,
  startCountdown,
} from "../taskCommands";
import { CountdownRing } from "./CountdownRing";

const CONTROLS_BY_STATUS = {
  ready: { icon: "play", label: "start", caption: "total" },
  running: { icon: "pause", label: "pause", caption: "total" },
  paused: { icon: "play", label: "resume", caption: "paused" },
  expired: { icon: undefined, label: "extend", caption: "expired" },
} as const;

const ADJUSTMENTS = [
  { name: "shorten", icon: "minus", changeMin: -COUNTDOWN_STEP_MIN },
  { name: "lengthen", icon: "plus", changeMin: COUNTDOWN_STEP_MIN },
] as const;

interface ActiveTaskCardProps {
  task: FocusTask;
  now: Timestamp;
  hasNextTask: boolean;
  onEdit: () => void;
}

export function ActiveTaskCard({
  task,
  now,
  hasNextTask,
  onEdit,
}: ActiveTaskCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration } = useFormatter();
  const { runCommand, completeWithUndo } = useTaskActions(task);
  const isCompact = useIsCompact();
  const status = getCountdownStatus(task, now);
  const { icon, label, caption } = CONTROLS_BY_STATUS[status];
  const isStopped = status === "ready" || status === "paused";
  const step = { duration: formatDuration(COUNTDOWN_STEP_MIN) };

  return (
    <Card>
      <Row gap="xs" style={styles.header}>
        <IconAction
          icon="pencil-outline"
          label={t("focus.editTask")}
          color={colors.onSurfaceVariant}
          onPress={onEdit}
          testID="edit-active-task"
        />
        <Fill>
          <AppText
            variant="titleLarge"
            role="heading"
            isCentered
            testID="active-task-title"
          >
            {task.title}
          </AppText>
        </Fill>
        <IconAction
          icon="skip-next"
          label={t("focus.timer.skip")}
          color={colors.onSurfaceVariant}
          disabled={!hasNextTask}
          onPress={() => runCommand(skipTask)}
          testID="skip-task"
        />
      </Row>
      <View>
        <CountdownRing
          countdown={task}
          now={now}
          caption={t(`focus.timer.${caption}`, {
            duration: formatDuration(task.durationMin),
          })}
        />
        {status !== "expired" &&
          ADJUSTMENTS.map((adjustment) => (
            <View
              key={adjustment.name}
              style={[
                styles[adjustment.name],
                isCompact ? styles.belowRing : styles.besideRing,
              ]}
            >
              <IconAction
                icon={adjustment.icon}
                label={t(`focus.timer.${adjustment.name}`, step)}
                isTonal
                disabled={!canAdjustDuration(task, adjustment.changeMin, now)}
                onPress={() =>
                  runCommand(createDurationCommand(adjustment.changeMin))
                }
                testID={`${adjustment.name}-timer`}
              />
            </View>
          ))}
      </View>
      <Row wraps>
        <AppButton
          label={t(`focus.timer.${label}`, step)}
          icon={icon}
          variant={isStopped ? "filled" : "tonal"}
          onPress={() =>
            runCommand(status === "running" ? pauseCountdown : startCountdown)
          }
          style={styles.button}
          testID="toggle-timer"
        />
        <AppButton
          label={t("common.done")}
          icon="check"
          variant={isStopped ? "tonal" : "filled"}
          onPress={completeWithUndo}
          style={styles.button}
          testID="complete-active-task"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { margin: -spacing.sm, marginBottom: -spacing.xs },
  shorten: { position: "absolute", start: -spacing.xs },
  lengthen: { position: "absolute", end: -spacing.xs },
  besideRing: { top: 0, bottom: 0, justifyContent: "center" },
  belowRing: { bottom: -spacing.xs },
  button: { flexGrow: 1, minWidth: "45%" },
});
