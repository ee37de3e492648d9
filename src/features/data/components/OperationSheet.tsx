import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../../components/AppButton";
import { Sheet } from "../../../components/Sheet";

interface OperationSheetProps {
  title: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isBusy: boolean;
  onConfirm: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before an operation, and blocks the app until that operation has ended. */
export function OperationSheet({
  title,
  confirmLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
}: OperationSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={() => isBusy || onClose()}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "filled"}
            isLarge
            isLoading={isBusy}
            onPress={() => onConfirm().then(onClose)}
            testID="confirm-button"
          />
          <AppButton
            label={t("common.cancel")}
            variant="text"
            disabled={isBusy}
            onPress={onClose}
            testID="cancel-button"
          />
        </>
      }
      testID="data-sheet"
    >
      {children}
    </Sheet>
  );
}
