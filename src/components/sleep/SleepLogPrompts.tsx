import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormatter } from "../../atoms/i18n";
import { sleepSuggestionAtom, unreviewedLogAtom } from "../../atoms/sleep";
import { useWriteDatabase } from "../../atoms/writeDatabase";
import { updateSettings } from "../../core/database/repositories/settingsRepository";
import { saveSleepLog } from "../../core/database/repositories/sleepRepository";
import { SLEEP_SETTINGS } from "../../core/database/repositories/sleepSettings";
import { getSleepMinutes } from "../../domain/sleep/sleepLog";
import type { SleepDraft } from "../../models/sleep";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { CategoryIcon } from "../CategoryIcon";
import { IconAction } from "../IconAction";
import { Fill, Row } from "../Row";

/** Asks about an implausibly long log, or offers to log the sleep before today's wake. */
export function SleepLogPrompts(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const unreviewedLog = useAtomValue(unreviewedLogAtom);
  const suggestion = useAtomValue(sleepSuggestionAtom);

  if (unreviewedLog) {
    return (
      <PromptCard
        title={t("sleep.log.longTitle", {
          duration: formatDuration(getSleepMinutes(unreviewedLog)),
        })}
        message={t("sleep.log.longMessage")}
        acceptLabel={t("sleep.log.longConfirm")}
        draft={unreviewedLog}
      />
    );
  }
  if (!suggestion) return null;

  const { wakeId, bedAt, wakeAt } = suggestion;
  return (
    <PromptCard
      title={t("sleep.offer.title")}
      message={`${formatTimeRange(bedAt, wakeAt)} · ${formatDuration(getSleepMinutes(suggestion))}`}
      acceptLabel={t("sleep.offer.accept")}
      draft={{ bedAt, wakeAt, source: "alarm" }}
      onDismiss={() =>
        writeDatabase((database) =>
          updateSettings(database, SLEEP_SETTINGS, { dismissedWakeId: wakeId }),
        )
      }
    />
  );
}

interface PromptCardProps {
  title: string;
  message: string;
  acceptLabel: string;
  draft: SleepDraft;
  onDismiss?: () => void;
}

function PromptCard({
  title,
  message,
  acceptLabel,
  draft,
  onDismiss,
}: PromptCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeDatabase = useWriteDatabase();
  return (
    <Card testID="sleep-prompt">
      <Row>
        <CategoryIcon icon="bed-clock" category="sleep" />
        <Fill>
          <AppText variant="titleMedium">{title}</AppText>
          <AppText variant="bodySmall" isMuted>
            {message}
          </AppText>
        </Fill>
        {onDismiss && (
          <IconAction
            icon="close"
            label={t("sleep.offer.dismiss")}
            onPress={onDismiss}
            testID="sleep-prompt-dismiss"
          />
        )}
      </Row>
      <Row wraps gap="sm">
        <AppButton
          label={t("sleep.log.correct")}
          variant="text"
          onPress={() => navigation.navigate("NightEditor", draft)}
          style={styles.action}
          testID="sleep-prompt-correct"
        />
        <AppButton
          label={acceptLabel}
          variant="tonal"
          onPress={() =>
            writeDatabase((database) =>
              saveSleepLog(database, { ...draft, needsReview: false }),
            )
          }
          style={styles.action}
          testID="sleep-prompt-accept"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
