import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { currentDateAtom } from "../../../atoms/clock";
import { useFormatter } from "../../../atoms/i18n";
import { noticeAtom } from "../../../atoms/notice";
import { useServices } from "../../../atoms/services";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { CategoryIcon } from "../../../components/CategoryIcon";
import { Fill, Row } from "../../../components/Row";
import { logError } from "../../../core/logError";
import { toLocalDate } from "../../../domain/time/localDate";
import type { Subscription } from "../../../models/premium";
import { LegalLinks } from "./LegalLinks";

export function SubscriptionPanel({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const { t } = useTranslation();
  const { billing, system } = useServices();
  const { formatDateWithYear } = useFormatter();
  const currentDate = useAtomValue(currentDateAtom);
  const setNotice = useSetAtom(noticeAtom);
  const endDate = toLocalDate(subscription.expiresAt);
  const endKey =
    system.getPlatform() === "ios" ? "periodEnd" : "estimatedPeriodEnd";

  async function openManagementPage(): Promise<void> {
    try {
      await system.openUrl(billing.getManagementUrl(subscription.productId));
    } catch (error) {
      logError("Opening the subscription page", error);
      setNotice({ message: t("premium.subscribed.manageFailed") });
    }
  }

  return (
    <View>
      <Card testID="subscription-card">
        <Row>
          <CategoryIcon icon="check-decagram-outline" size={48} />
          <Fill>
            <AppText variant="titleMedium">
              {t(`premium.subscribed.${subscription.plan}`)}
            </AppText>
            <AppText variant="bodySmall" isMuted>
              {endDate < currentDate
                ? t("premium.subscribed.awaitingRenewal")
                : t(`premium.subscribed.${endKey}`, {
                    date: formatDateWithYear(endDate),
                  })}
            </AppText>
          </Fill>
        </Row>
        <AppButton
          label={t("premium.subscribed.manage")}
          variant="tonal"
          icon="open-in-new"
          onPress={openManagementPage}
          testID="manage-subscription"
        />
      </Card>
      <LegalLinks />
    </View>
  );
}
