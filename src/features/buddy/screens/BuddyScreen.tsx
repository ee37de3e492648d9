import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { syncBuddyAtom } from "../../../atoms/buddy";
import { pairingAtom } from "../../../atoms/buddyPairing";
import { useServices } from "../../../atoms/services";
import { EmptyState } from "../../../components/EmptyState";
import { UnavailableFeatureScreen } from "../../../components/premium/UnavailableFeatureScreen";
import { BuddyFrame } from "../components/BuddyFrame";
import { BuddyView } from "../components/BuddyView";
import { OwnerView } from "../components/OwnerView";
import { PendingView } from "../components/PendingView";
import { UnpairButton } from "../components/UnpairButton";
import { UnpairedView } from "../components/UnpairedView";

export function BuddyScreen(): ReactNode {
  const { push } = useServices();
  return push.isConfigured() ? (
    <PairingView />
  ) : (
    <UnavailableFeatureScreen feature="buddy" />
  );
}

function PairingView(): ReactNode {
  const { t } = useTranslation();
  const pairing = useAtomValue(pairingAtom);
  const syncBuddy = useSetAtom(syncBuddyAtom);
  const [hasSynced, setHasSynced] = useState(false);

  useEffect(() => {
    syncBuddy("display").then(() => setHasSynced(true));
  }, [syncBuddy]);

  if (!pairing) {
    return (
      <BuddyFrame footer={hasSynced && <UnpairButton />}>
        {hasSynced && (
          <EmptyState
            icon="key-alert-outline"
            category="gym"
            title={t("buddy.unreadable.title")}
            message={t("buddy.unreadable.message")}
            action={{
              label: t("common.retry"),
              onPress: () => syncBuddy("display"),
            }}
            testID="buddy-unreadable"
          />
        )}
      </BuddyFrame>
    );
  }
  if (pairing.state === "pending")
    return <PendingView key={pairing.pairId} pairing={pairing} />;
  if (pairing.state !== "paired")
    return <UnpairedView hasEnded={pairing.state === "ended"} />;
  return pairing.role === "owner" ? (
    <OwnerView pairId={pairing.pairId} />
  ) : (
    <BuddyView />
  );
}
