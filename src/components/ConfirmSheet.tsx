import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { AppText } from "./AppText";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <AppButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "filled"}
            isLarge
            onPress={onConfirm}
            testID="confirm-button"
          />
          <AppButton
            label={cancelLabel ?? t("common.cancel")}
            variant="text"
            onPress={onClose}
            testID="cancel-button"
          />
        </>
      }
    >
      <AppText variant="bodyLarge" isMuted>
        {message}
      </AppText>
    </Sheet>
  );
}
