import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import type { Backup } from "../../../core/transfer/backupFormat";
import { prepareExportAtom, saveExportAtom } from "../atoms";
import { useDataOperation } from "../hooks/useDataOperation";
import { BackupContents } from "./BackupContents";
import { OperationCard } from "./OperationCard";

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, failure, runOperation } = useDataOperation();
  const prepareExport = useSetAtom(prepareExportAtom);
  const saveExport = useSetAtom(saveExportAtom);
  const [backup, setBackup] = useState<Backup | null>(null);
  const closeSheet = (): void => setBackup(null);

  return (
    <OperationCard
      icon="tray-arrow-up"
      title={t("data.export.title")}
      description={t("data.export.description")}
      failure={failure}
    >
      <AppButton
        label={t("data.export.action")}
        isLoading={isBusy}
        onPress={() => runOperation("export", () => setBackup(prepareExport()))}
        testID="export-button"
      />
      {backup && (
        <ConfirmSheet
          title={t("data.export.sheetTitle")}
          confirmLabel={t("data.export.confirm")}
          isBusy={isBusy}
          onConfirm={() =>
            runOperation("export", () => saveExport(backup)).then(closeSheet)
          }
          onClose={closeSheet}
          testID="data-sheet"
        >
          <Callout
            severity="info"
            icon="lock-open-variant-outline"
            message={t("data.export.privacy")}
          />
          <BackupContents tables={backup.tables} />
        </ConfirmSheet>
      )}
    </OperationCard>
  );
}
