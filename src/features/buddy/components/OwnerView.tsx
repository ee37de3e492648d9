import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { isPremiumAtom } from "../../../atoms/premium";
import { AppButton } from "../../../components/AppButton";
import { sendTestAlertAtom } from "../atoms";
import { useBuddyAction } from "../hooks/useBuddyAction";
import { AlertHistory } from "./AlertHistory";
import { BuddyFrame } from "./BuddyFrame";
import { IosDelayNote } from "./IosDelayNote";
import { PairHero } from "./PairHero";
import { UnpairButton } from "./UnpairButton";

/** The paired state on the sleeper's phone. */
export function OwnerView({ pairId }: { pairId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useAtomValue(isPremiumAtom);
  const sendTestAlert = useSetAtom(sendTestAlertAtom);
  const { isRunning, errorMessage, runAction } = useBuddyAction();

  const footer = isPremium ? (
    <AppButton
      label={t("buddy.paired.sendTest")}
      icon="send"
      isLarge
      isLoading={isRunning}
      onPress={() => runAction(() => sendTestAlert(pairId))}
      testID="send-test-alert"
    />
  ) : (
    <AppButton
      label={t("premium.locked.action")}
      isLarge
      onPress={() => navigation.navigate("Paywall", { feature: "buddy" })}
      testID="renew-premium"
    />
  );

  return (
    <BuddyFrame footer={footer} errorMessage={errorMessage}>
      <PairHero
        isPaired={isPremium}
        {...t(isPremium ? "buddy.paired.owner" : "buddy.paired.paused", {
          returnObjects: true,
        })}
      />
      <IosDelayNote />
      <AlertHistory />
      <UnpairButton />
    </BuddyFrame>
  );
}
