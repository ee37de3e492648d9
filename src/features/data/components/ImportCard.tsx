import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { preferencesAtom } from "../../../atoms/preferences";
import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import type { Backup } from "../../../core/transfer/backupFormat";
import { toLocalDate } from "../../../domain/time/localDate";
import { hasStoredRowsAtom, importBackupAtom, pickBackupAtom } from "../atoms";
import { useDataOperation } from "../hooks/useDataOperation";
import { BackupContents } from "./BackupContents";
import { OperationCard } from "./OperationCard";

export function ImportCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormatter();
  const navigation = useNavigation();
  const { isOnboardingClosed } = useAtomValue(preferencesAtom);
  const replacesData = useAtomValue(hasStoredRowsAtom);
  const { isBusy, failure, runOperation } = useDataOperation();
  const pickBackup = useSetAtom(pickBackupAtom);
  const importBackup = useSetAtom(importBackupAtom);
  const [backup, setBackup] = useState<Backup | null>(null);
  const closeSheet = (): void => setBackup(null);

  async function importAndOpenToday(pickedBackup: Backup): Promise<void> {
    await importBackup(pickedBackup);
    // Otherwise the navigator opens Today by itself, as onboarding closes.
    if (isOnboardingClosed)
      navigation.dispatch(StackActions.popTo("Tabs", { screen: "Today" }));
  }

  return (
    <OperationCard
      icon="tray-arrow-down"
      title={t("data.import.title")}
      description={t("data.import.description")}
      failure={failure}
    >
      <AppButton
        label={t("data.import.action")}
        variant={isOnboardingClosed ? "tonal" : "filled"}
        isLoading={isBusy}
        onPress={() => runOperation("open", () => pickBackup().then(setBackup))}
        testID="import-button"
      />
      {backup && (
        <ConfirmSheet
          title={t("data.import.sheetTitle", {
            date: formatDateWithYear(toLocalDate(backup.exportedAt)),
          })}
          confirmLabel={t(
            replacesData ? "data.import.replace" : "data.import.restore",
          )}
          isDestructive={replacesData}
          isBusy={isBusy}
          onConfirm={() =>
            runOperation("import", () => importAndOpenToday(backup)).then(
              closeSheet,
            )
          }
          onClose={closeSheet}
          testID="data-sheet"
        >
          {replacesData && (
            <Callout
              severity="warning"
              icon="alert-outline"
              message={t("data.import.warning")}
            />
          )}
          <BackupContents tables={backup.tables} />
        </ConfirmSheet>
      )}
    </OperationCard>
  );
}
