import { useAtomValue } from "jotai";
import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { languageAtom } from "../../atoms/preferences";
import { isolateLeftToRight } from "../../core/i18n/Formatter";
import { BASMALA, shapeVerse } from "../../domain/prayer/adhkar";
import type { Dhikr, QuranPassage } from "../../models/prayer";
import { AppButton } from "../AppButton";
import { AppText } from "../AppText";
import { useAppTheme } from "../theme/themes";
import { fontFamilies, spacing } from "../theme/tokens";

/** A longer passage starts collapsed, so that the controls below it stay in reach. */
const MAX_EXPANDED_VERSE_COUNT = 6;
const COLLAPSED_VERSE_COUNT = 2;

export function DhikrText({ dhikr }: { dhikr: Dhikr }): ReactNode {
  const { t } = useTranslation();
  const { categories } = useAppTheme();
  const language = useAtomValue(languageAtom);
  const references = dhikr.references.map(
    ({ collection, number }) =>
      `${t(`prayer.adhkar.collections.${collection}`)} ${number}`,
  );
  if (dhikr.kind === "quran") {
    const verseRanges = dhikr.passages.map(formatVerseRange).join(", ");
    references.unshift(
      `${t("prayer.adhkar.quran")} ${isolateLeftToRight(verseRanges)}`,
    );
  }

  return (
    <View style={styles.dhikr}>
      {dhikr.kind === "supplication" ? (
        <>
          <NaskhText>{dhikr.text}</NaskhText>
          {language === "en" && (
            <AppText isCentered>{dhikr.englishMeaning}</AppText>
          )}
        </>
      ) : (
        <>
          <AppText
            variant="labelLarge"
            color={categories.prayer.foreground}
            isCentered
          >
            {dhikr.title[language]}
          </AppText>
          {dhikr.instruction && (
            <AppText variant="bodySmall" isMuted isCentered>
              {dhikr.instruction[language]}
            </AppText>
          )}
          {dhikr.passages.map((passage) => (
            <PassageText key={passage.surah} passage={passage} />
          ))}
        </>
      )}
      <AppText variant="bodySmall" isMuted isCentered>
        {references.join(" · ")}
      </AppText>
    </View>
  );
}

function formatVerseRange({ surah, firstAyah, verses }: QuranPassage): string {
  const lastAyah = firstAyah + verses.length - 1;
  return verses.length === 1
    ? `${surah}:${firstAyah}`
    : `${surah}:${firstAyah}–${lastAyah}`;
}

function PassageText({ passage }: { passage: QuranPassage }): ReactNode {
  const { t } = useTranslation();
  const { categories } = useAppTheme();
  const { firstAyah, verses } = passage;
  const [isExpanded, setIsExpanded] = useState(
    verses.length <= MAX_EXPANDED_VERSE_COUNT,
  );
  const visibleVerses = isExpanded
    ? verses
    : verses.slice(0, COLLAPSED_VERSE_COUNT);
  return (
    <View>
      {firstAyah === 1 && <NaskhText isMuted>{BASMALA}</NaskhText>}
      <NaskhText>
        {visibleVerses.map((verse, index) => (
          <Fragment key={index}>
            {shapeVerse(verse)}
            <AppText
              color={categories.prayer.foreground}
              style={[styles.naskh, styles.verseNumber]}
            >
              {`\u00a0\ufd3f${firstAyah + index}\ufd3e `}
            </AppText>
          </Fragment>
        ))}
      </NaskhText>
      {!isExpanded && (
        <AppButton
          variant="text"
          icon="chevron-down"
          label={t("prayer.adhkar.readAll")}
          onPress={() => setIsExpanded(true)}
          testID="adhkar-expand"
        />
      )}
    </View>
  );
}

function NaskhText(textProps: {
  children: ReactNode;
  isMuted?: boolean;
}): ReactNode {
  return (
    <AppText
      isCentered
      accessibilityLanguage="ar"
      style={styles.naskh}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  dhikr: { gap: spacing.sm },
  // Stacked vowel marks need about twice the font size.
  naskh: {
    fontFamily: fontFamilies.naskh,
    fontSize: 23,
    lineHeight: 48,
    writingDirection: "rtl",
  },
  verseNumber: { fontSize: 16 },
});
