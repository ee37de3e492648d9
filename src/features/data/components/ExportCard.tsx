import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { Callout } from "../../../components/Callout";
import type { Backup } from "../../../core/transfer/backupFormat";
import { prepareExportAtom, saveExportAtom } from "../atoms";
import { useDataOperation } from "../hooks/useDataOperation";
import { BackupContents } from "./BackupContents";
import { OperationCard } from "./OperationCard";
import { OperationSheet } from "./OperationSheet";

export function ExportCard(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, failure, runOperation } = useDataOperation();
  const prepareExport = useSetAtom(prepareExportAtom);
  const saveExport = useSetAtom(saveExportAtom);
  const [backup, setBackup] = useState<Backup | null>(null);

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
        <OperationSheet
          title={t("data.export.sheetTitle")}
          confirmLabel={t("data.export.confirm")}
          isBusy={isBusy}
          onConfirm={() => runOperation("export", () => saveExport(backup))}
          onClose={() => setBackup(null)}
        >
          <Callout
            severity="info"
            icon="lock-open-variant-outline"
            message={t("data.export.privacy")}
          />
          <BackupContents tables={backup.tables} />
        </OperationSheet>
      )}
    </OperationCard>
  );
}
