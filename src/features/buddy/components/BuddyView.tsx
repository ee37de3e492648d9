import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import {
  hasReceiverFailedAtom,
  startReceivingAtom,
} from "../../../atoms/buddyPairing";
import { useServices } from "../../../atoms/services";
import { Callout } from "../../../components/Callout";
import {
  allowNotificationsAtom,
  areNotificationsBlockedAtom,
  readNotificationPermissionAtom,
} from "../atoms";
import { AlertHistory } from "./AlertHistory";
import { BuddyFrame } from "./BuddyFrame";
import { PairHero } from "./PairHero";
import { UnpairButton } from "./UnpairButton";

/** The paired state on the friend's phone. */
export function BuddyView(): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const areNotificationsBlocked = useAtomValue(areNotificationsBlockedAtom);
  const hasReceiverFailed = useAtomValue(hasReceiverFailedAtom);
  const readPermission = useSetAtom(readNotificationPermissionAtom);
  const allowNotifications = useSetAtom(allowNotificationsAtom);
  const startReceiving = useSetAtom(startReceivingAtom);

  useEffect(() => {
    readPermission();
    return system.onResume(readPermission);
  }, [readPermission, system]);

  return (
    <BuddyFrame>
      {areNotificationsBlocked && (
        <Callout
          severity="error"
          icon="bell-off-outline"
          message={t("buddy.paired.notificationsBlocked")}
          action={{
            label: t("buddy.paired.allowNotifications"),
            onPress: allowNotifications,
          }}
          testID="buddy-notifications-blocked"
        />
      )}
      {hasReceiverFailed && (
        <Callout
          severity="error"
          icon="cellphone-remove"
          message={t("buddy.paired.receiverFailed")}
          action={{ label: t("common.retry"), onPress: startReceiving }}
          testID="buddy-receiver-failed"
        />
      )}
      <PairHero
        isPaired
        {...t("buddy.paired.buddy", { returnObjects: true })}
      />
      <AlertHistory />
      <UnpairButton />
    </BuddyFrame>
  );
}
