import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { pairingAtom } from "../../../atoms/buddyPairing";
import { isPremiumAtom } from "../../../atoms/premium";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { Icon, type IconName } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Row";
import { deleteAllDataAtom } from "../deleteAllData";
import { useDataOperation } from "../hooks/useDataOperation";
import { OperationCard } from "./OperationCard";

export function DeleteCard(): ReactNode {
  const { t } = useTranslation();
  const { isBusy, failure, runOperation } = useDataOperation();
  const isPremium = useAtomValue(isPremiumAtom);
  const pairing = useAtomValue(pairingAtom);
  const deleteAllData = useSetAtom(deleteAllDataAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <OperationCard
      icon="trash-can-outline"
      category="gym"
      title={t("data.delete.title")}
      description={t("data.delete.description")}
      failure={failure}
    >
      <AppButton
        label={t("data.delete.action")}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
        testID="delete-all-button"
      />
      {isConfirming && (
        <ConfirmSheet
          title={t("data.delete.sheetTitle")}
          confirmLabel={t("data.delete.confirm")}
          isDestructive
          isBusy={isBusy}
          onConfirm={() =>
            runOperation("delete", deleteAllData).then(closeSheet)
          }
          onClose={closeSheet}
          testID="data-sheet"
        >
          <Consequence
            icon="trash-can-outline"
            text={t("data.delete.history")}
          />
          <Consequence icon="alarm-off" text={t("data.delete.alarms")} />
          {pairing?.role && (
            <Consequence
              icon="account-off-outline"
              text={t("data.delete.buddy")}
            />
          )}
          {isPremium && (
            <Consequence
              icon="credit-card-outline"
              text={t("data.delete.subscription")}
            />
          )}
        </ConfirmSheet>
      )}
    </OperationCard>
  );
}

function Consequence({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactNode {
  return (
    <Row gap="lg">
      <Icon name={icon} />
      <Fill>
        <AppText>{text}</AppText>
      </Fill>
    </Row>
  );
}
