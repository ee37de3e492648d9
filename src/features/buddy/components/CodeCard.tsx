import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { LeftToRight } from "../../../components/LeftToRight";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import { radius, skyColors, spacing } from "../../../components/theme/tokens";
import { useSecondsUntil } from "../../../components/useSecondsUntil";
import { formatCountdown } from "../../../core/i18n/Formatter";
import type { PendingPairing } from "../../../models/buddy";

export function CodeCard({
  code,
  expiresAt,
}: Pick<PendingPairing, "code" | "expiresAt">): ReactNode {
  const { t } = useTranslation();
  const digits = [...code];
  return (
    <SkyCard phase="dawn" style={styles.card}>
      <SkyText variant="titleMedium" isCentered>
        {t("buddy.pending.title")}
      </SkyText>
      <LeftToRight
        accessible
        tabIndex={0}
        role="img"
        aria-label={digits.join(" ")}
        style={styles.digits}
        testID="pairing-code"
      >
        {digits.map((digit, index) => (
          <View key={index} style={styles.digit}>
            <SkyText variant="displaySmall" isCentered>
              {digit}
            </SkyText>
          </View>
        ))}
      </LeftToRight>
      <Countdown expiresAt={expiresAt} />
    </SkyCard>
  );
}

function Countdown({
  expiresAt,
}: Pick<PendingPairing, "expiresAt">): ReactNode {
  const { t } = useTranslation();
  const time = formatCountdown(useSecondsUntil(expiresAt));
  return (
    <SkyText isMuted isCentered>
      {t("buddy.pending.expiresIn", { time })}
    </SkyText>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.xl },
  digits: { flexDirection: "row", justifyContent: "center", gap: 6 },
  digit: {
    flex: 1,
    maxWidth: 52,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: skyColors.well,
  },
});
