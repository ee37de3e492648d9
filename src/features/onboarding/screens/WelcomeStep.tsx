import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { languageAtom } from "../../../atoms/preferences";
import { useServices } from "../../../atoms/services";
import { useUpdatePreferences } from "../../../atoms/useUpdatePreferences";
import { AppButton } from "../../../components/AppButton";
import { AppLogo } from "../../../components/AppLogo";
import { Icon } from "../../../components/Icon";
import { NoticeBar } from "../../../components/NoticeBar";
import { Fill, Row } from "../../../components/Row";
import { SkyScreen } from "../../../components/SkyScreen";
import { SkyText } from "../../../components/SkyText";
import {
  fontFamilies,
  skyColors,
  spacing,
} from "../../../components/theme/tokens";
import { useIsCompact } from "../../../components/useIsCompact";
import { LANGUAGE_NAMES } from "../../../models/preferences";
import { useStepNavigation } from "../steps";

export function WelcomeStep(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const stepNavigation = useStepNavigation();
  const rootNavigation = useNavigation();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompact();
  const updatePreferences = useUpdatePreferences();
  const otherLanguage = useAtomValue(languageAtom) === "en" ? "ar" : "en";

  return (
    <SkyScreen
      phase="dawn"
      overlay={<NoticeBar />}
      footer={
        <>
          <AppButton
            label={t("onboarding.welcome.start")}
            variant="sky"
            isLarge
            onPress={() => stepNavigation.navigate("Body")}
            testID="start-button"
          />

          {push.isConfigured() && (
            <AppButton
              label={t("onboarding.welcome.buddy")}
              variant="skyText"
              onPress={() => rootNavigation.navigate("Buddy")}
              testID="buddy-entry"
            />
          )}
        </>
      }
      testID="welcome-screen"
    >
      <Row wraps style={styles.topBar}>
        <AppButton
          label={t("onboarding.welcome.restore")}
          icon="tray-arrow-down"
          variant="skyText"
          onPress={() => rootNavigation.navigate("DataSettings")}
          testID="restore-entry"
        />
        <AppButton
          label={LANGUAGE_NAMES[otherLanguage]}
          icon="translate"
          variant="skyText"
          onPress={() => updatePreferences({ language: otherLanguage })}
          testID="language-button"
        />
      </Row>
      <View style={styles.logo}>
        <AppLogo size={height * (isCompact ? 0.2 : 0.29)} />
      </View>
      <SkyText
        variant={isCompact ? "headlineLarge" : "displayMedium"}

        role="heading"
        style={styles.name}
      >
        {t("common.appName")}
      </SkyText>
      <SkyText
        variant={isCompact ? "bodyMedium" : "titleLarge"}

        style={styles.tagline}
      >
        {t("onboarding.welcome.tagline")}
      </SkyText>
      <Row gap="sm">
        <Icon name="lock-outline" size={18} color={skyColors.mutedText} />
        <Fill>
          <SkyText variant="bodySmall" isMuted>
            {t("onboarding.welcome.privacy")}
          </SkyText>
        </Fill>
      </Row>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  topBar: { justifyContent: "space-between", marginHorizontal: -spacing.lg },
  logo: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  name: { fontFamily: fontFamilies.semiBold },
  tagline: { fontFamily: fontFamilies.regular },
});
