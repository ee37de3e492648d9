import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { unpairAtom } from "../../../atoms/buddy";
import { reportSaveFailureAtom } from "../../../atoms/writeDatabase";
import { AppButton } from "../../../components/AppButton";
import { ConfirmSheet } from "../../../components/ConfirmSheet";

export function UnpairButton(): ReactNode {
  const { t } = useTranslation();
  const unpair = useSetAtom(unpairAtom);
  const reportSaveFailure = useSetAtom(reportSaveFailureAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppButton
        label={t("buddy.unpair.action")}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
        testID="unpair-button"
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("buddy.unpair.title")}
          message={t("buddy.unpair.message")}
          confirmLabel={t("buddy.unpair.action")}
          cancelLabel={t("buddy.unpair.cancel")}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            unpair().catch(reportSaveFailure);
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
