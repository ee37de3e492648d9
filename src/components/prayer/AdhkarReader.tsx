import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { prayerSettingsAtom } from "../../atoms/prayer";
import { ADHKAR } from "../../domain/prayer/adhkar";
import type { AdhkarOccasion, Dhikr } from "../../models/prayer";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconAction } from "../IconAction";
import { ProgressRing } from "../ProgressRing";
import { Fill, Row } from "../Row";
import { useAppTheme } from "../theme/themes";
import { radius, spacing } from "../theme/tokens";
import { Touchable } from "../Touchable";
import { DhikrText } from "./DhikrText";

interface AdhkarReaderProps {
  occasion: AdhkarOccasion;
  /** Replaces the title. */
  header?: ReactNode;
}

/** A card that pages through the adhkar of `occasion`. It needs no navigator. */
export function AdhkarReader({
  occasion,
  header,
}: AdhkarReaderProps): ReactNode {
  const { t } = useTranslation();
  const { isEnabled } = useAtomValue(prayerSettingsAtom);
  if (!isEnabled) return null;
  return (
    <Card testID="adhkar-reader">
      {header ?? (
        <AppText variant="titleMedium" role="heading" isCentered>
          {t(`prayer.adhkar.titles.${occasion}`)}
        </AppText>
      )}
      <AdhkarPager key={occasion} adhkar={ADHKAR[occasion]} />
    </Card>
  );
}

function AdhkarPager({ adhkar }: { adhkar: Dhikr[] }): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [countByIndex, setCountByIndex] = useState<Record<number, number>>({});
  const dhikr = adhkar[index];
  const count = countByIndex[index] ?? 0;
  const isLast = index === adhkar.length - 1;

  function incrementCount(): void {
    const nextCount = (count % dhikr.repeatCount) + 1;
    setCountByIndex({ ...countByIndex, [index]: nextCount });
    // Advancing here lets the user count a whole tasbih with closed eyes.
    if (nextCount === dhikr.repeatCount && !isLast) setIndex(index + 1);
  }

  function resetProgress(): void {
    setIndex(0);
    setCountByIndex({});
  }

  return (
    <>
      <DhikrText key={index} dhikr={dhikr} />
      {dhikr.repeatCount > 1 && (
        <RepeatCounter
          count={count}
          repeatCount={dhikr.repeatCount}
          onPress={incrementCount}
        />
      )}
      <Row>
        <IconAction
          icon="chevron-left"
          isTonal
          label={t("prayer.adhkar.previous")}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
          testID="adhkar-previous"
        />
        <Fill>
          <AppText
            variant="labelMedium"
            isMuted
            isCentered
            aria-live="polite"
            testID="adhkar-position"
          >
            {t("prayer.adhkar.position", {
              position: index + 1,
              total: adhkar.length,
            })}
          </AppText>
        </Fill>
        <IconAction
          icon={isLast ? "restart" : "chevron-right"}
          isTonal
          label={t(isLast ? "prayer.adhkar.restart" : "prayer.adhkar.next")}
          onPress={isLast ? resetProgress : () => setIndex(index + 1)}
          testID="adhkar-next"
        />
      </Row>
    </>
  );
}

interface RepeatCounterProps {
  count: number;
  repeatCount: number;
  onPress: () => void;
}

function RepeatCounter({
  count,
  repeatCount,
  onPress,
}: RepeatCounterProps): ReactNode {
  const { t } = useTranslation();
  const { colors, categories } = useAppTheme();
  const { foreground, container } = categories.prayer;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.counter, { backgroundColor: container }]}
      testID="adhkar-counter"
    >
      <ProgressRing
        progress={count / repeatCount}
        size={104}
        strokeWidth={7}
        color={foreground}
        trackColor={colors.surface}
      >
        <AppText variant="displaySmall" color={foreground} style={styles.count}>
          {count}
        </AppText>
        <AppText
          variant="labelSmall"
          color={foreground}
          maxFontSizeMultiplier={1.3}
        >
          {t("prayer.adhkar.ofTotal", { total: repeatCount })}
        </AppText>
      </ProgressRing>
      <AppText variant="labelMedium" color={foreground}>
        {t("prayer.adhkar.tapToCount")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
  count: { marginVertical: -spacing.xs },
});
