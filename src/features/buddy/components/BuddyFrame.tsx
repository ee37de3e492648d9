import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Callout } from "../../../components/Callout";
import { Screen } from "../../../components/Screen";
import { useIsOnline } from "../../../components/useIsOnline";

interface BuddyFrameProps {
  footer?: ReactNode;
  /** The failure of the footer's action. */
  errorMessage?: string | null;
  children: ReactNode;
}

/** The app bar and the offline and error banners of every pairing state. */
export function BuddyFrame({
  footer,
  errorMessage,
  children,
}: BuddyFrameProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <Screen
      title={t("premium.features.buddy.title")}
      footer={
        footer && (
          <>
            {errorMessage && (
              <Callout
                severity="error"
                icon="alert-circle-outline"
                message={errorMessage}
                testID="buddy-error"
              />
            )}
            {footer}
          </>
        )
      }
      testID="buddy-screen"
    >
      {!isOnline && (
        <Callout
          severity="warning"
          icon="wifi-off"
          message={t("buddy.offline")}
          testID="buddy-offline"
        />
      )}
      {children}
    </Screen>
  );
}
