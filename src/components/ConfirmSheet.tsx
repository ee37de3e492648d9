import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner and blocks closing, while the confirmed action runs. */
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown below `message`. */
  children?: ReactNode;
  testID?: string;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isBusy,
  onConfirm,
  onClose,
  children,
  testID,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={() => isBusy || onClose()}
      testID={testID}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "filled"}
            isLarge
            isLoading={isBusy}
            onPress={onConfirm}
            testID="confirm-button"
          />
          <AppButton
            label={cancelLabel ?? t("common.cancel")}
            variant="text"
            disabled={isBusy}
            onPress={onClose}
            testID="cancel-button"
          />
        </>
      }
    >
      {message !== undefined && (
        <AppText variant="bodyLarge" isMuted>
          {message}
        </AppText>
      )}
      {children}
    </Sheet>
  );
}
