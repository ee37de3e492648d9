import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { useFormatter } from "../../../atoms/i18n";
import { AppText } from "../../../components/AppText";
import { Callout } from "../../../components/Callout";
import { Card } from "../../../components/Card";
import { Icon } from "../../../components/Icon";
import { ProgressRing } from "../../../components/ProgressRing";
import { Fill, Row } from "../../../components/Row";
import { useAppTheme } from "../../../components/theme/themes";
import { MIN_TOUCH_SIZE, spacing } from "../../../components/theme/tokens";
import { Touchable } from "../../../components/Touchable";
import { useIsCompact } from "../../../components/useIsCompact";
import type { Nutrients } from "../../../domain/nutrition/servingTotals";
import { ADULT_AGE_YEARS } from "../../../domain/nutrition/targets";
import { calculateAge } from "../../../domain/time/localDate";
import type { DayPlan } from "../../../models/plan";
import type { Profile } from "../../../models/profile";
import { useUnitFormatter } from "../hooks/useUnitFormatter";
import { LimitNotices } from "./LimitNotices";
import { TargetBar } from "./TargetBar";
import { TargetsSheet } from "./TargetsSheet";
import { WaterTracker } from "./WaterTracker";

interface TargetsCardProps {
  plan: DayPlan;
  profile: Profile;
  eaten: Nutrients;
}

export function TargetsCard({
  plan: { date, targets, targetFraction },
  profile,
  eaten,
}: TargetsCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors, categories } = useAppTheme();
  const { formatNumber } = useFormatter();
  const formatUnit = useUnitFormatter();
  const isCompact = useIsCompact();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const ageYears = calculateAge(profile.birthDate, date);
  const kcalTarget = Math.max(1, targets.kcal * targetFraction);
  const proteinTargetG = Math.max(1, targets.proteinG * targetFraction);

  return (
    <Card testID="targets-card">
      <Row gap="lg" style={isCompact && styles.stacked}>
        <ProgressRing
          progress={Math.min(1, eaten.kcal / kcalTarget)}
          size={132}
          strokeWidth={11}
          color={categories.meal.foreground}
          trackColor={colors.surfaceVariant}
        >
          <AppText
            variant="headlineMedium"
            maxFontSizeMultiplier={1.1}
            testID="eaten-kcal"
          >
            {formatNumber(eaten.kcal)}
          </AppText>
          <AppText
            variant="bodySmall"
            isMuted
            maxFontSizeMultiplier={1.1}
            style={styles.ringCaption}
          >
            {t("meals.targets.ofTarget", {
              target: formatUnit(kcalTarget, "kcal"),
            })}
          </AppText>
        </ProgressRing>
        <View
          style={[
            styles.bars,
            isCompact ? styles.stackedBars : styles.inlineBars,
          ]}
        >
          <TargetBar
            label={t("meals.nutrients.protein")}
            value={formatNumber(eaten.proteinG)}
            target={formatUnit(proteinTargetG, "grams")}
            progress={eaten.proteinG / proteinTargetG}
            color={categories.gym.foreground}
          />
          <WaterTracker date={date} targetMl={targets.waterMl} />
        </View>
      </Row>
      <LimitNotices targets={targets} />
      {targetFraction !== 1 && (
        <Callout
          severity="info"
          icon="theme-light-dark"
          message={t("meals.targets.scaled")}
          testID="scaled-targets"
        />
      )}
      <Divider />
      <Touchable
        onPress={() => setIsSheetOpen(true)}
        style={styles.explanation}
        testID="explain-targets"
      >
        <Fill>
          <AppText variant="labelLarge" color={colors.primary}>
            {t("meals.targets.explain")}
          </AppText>
          <AppText variant="bodySmall" isMuted>
            {t("meals.targets.guidance")}
            {ageYears < ADULT_AGE_YEARS &&
              ` ${t("meals.targets.minorGuidance")}`}
          </AppText>
        </Fill>
        <Icon name="information-outline" size={20} color={colors.primary} />
      </Touchable>
      {isSheetOpen && (
        <TargetsSheet
          targets={targets}
          profile={profile}
          ageYears={ageYears}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stacked: { flexDirection: "column" },
  ringCaption: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  bars: { gap: spacing.md },
  inlineBars: { flex: 1 },
  stackedBars: { alignSelf: "stretch" },
  explanation: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
