import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../atoms/i18n";
import { sleepSuggestionAtom, unreviewedLogAtom } from "../../atoms/sleep";
import { useWriteDatabase } from "../../atoms/writeDatabase";
import { updateSettings } from "../../core/database/repositories/settingsRepository";
import { saveSleepLog } from "../../core/database/repositories/sleepRepository";
import { SLEEP_SETTINGS } from "../../core/database/repositories/sleepSettings";
import { getSleepMinutes } from "../../domain/sleep/sleepLog";
import type { SleepDraft } from "../../models/sleep";
import { PromptCard } from "../PromptCard";

/** Asks about an implausibly long log, or offers to log the sleep before today's wake. */
export function SleepLogPrompts(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTimeRange } = useFormatter();
  const writeDatabase = useWriteDatabase();
  const unreviewedLog = useAtomValue(unreviewedLogAtom);
  const suggestion = useAtomValue(sleepSuggestionAtom);

  if (unreviewedLog) {
    return (
      <SleepPrompt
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
    <SleepPrompt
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

interface SleepPromptProps {
  title: string;
  message: string;
  acceptLabel: string;
  draft: SleepDraft;
  onDismiss?: () => void;
}

function SleepPrompt({
  title,
  message,
  acceptLabel,
  draft,
  onDismiss,
}: SleepPromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeDatabase = useWriteDatabase();
  return (
    <PromptCard
      icon="bed-clock"
      category="sleep"
      title={title}
      description={message}
      dismissAction={
        onDismiss && {
          label: t("sleep.offer.dismiss"),
          onPress: onDismiss,
          testID: "sleep-prompt-dismiss",
        }
      }
      secondaryAction={{
        label: t("sleep.log.correct"),
        onPress: () => navigation.navigate("NightEditor", draft),
        testID: "sleep-prompt-correct",
      }}
      action={{
        label: acceptLabel,
        onPress: () =>
          writeDatabase((database) =>
            saveSleepLog(database, { ...draft, needsReview: false }),
          ),
        testID: "sleep-prompt-accept",
      }}
      testID="sleep-prompt"
    />
  );
}
