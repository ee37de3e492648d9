import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { AppLogo } from "../../../components/AppLogo";
import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { PrayerCredits } from "../../../components/prayer/PrayerCredits";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SectionHeader } from "../../../components/SectionHeader";
import { SkyCard } from "../../../components/Sky";
import { skyColors } from "../../../components/theme/tokens";
import type { RouteProps } from "../../../models/routes";

export function AboutAppScreen({ navigation }: RouteProps<"About">): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen title={t("settings.about.title")} testID="about-screen">
      <SkyCard phase="dawn">
        <Row>
          <Fill>
            <AppText variant="headlineLarge" color={skyColors.text}>
              {t("common.appName")}
            </AppText>
            <AppText color={skyColors.mutedText}>
              {t("settings.about.meaning")}
            </AppText>
            <AppText variant="bodySmall" color={skyColors.mutedText}>
              {t("settings.about.version", { version: system.getAppVersion() })}
            </AppText>
          </Fill>
          <AppLogo size={96} />
        </Row>
      </SkyCard>
      <Card isList>
        <ListRow
          icon="lock-outline"
          title={t("settings.Privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
          testID="about-privacy"
        />
        <ListRow
          icon="file-document-outline"
          title={t("settings.Terms.title")}
          onPress={() => navigation.navigate("Terms")}
          testID="about-terms"
        />
        <ListRow
          icon="scale-balance"
          title={t("settings.about.licenses")}
          onPress={() => navigation.navigate("Licenses")}
          testID="about-licenses"
        />
      </Card>
      <SectionHeader title={t("settings.about.credits")} />
      <PrayerCredits />
      <Card isList>
        <ListRow
          title={t("settings.about.nutrients")}
          description={t("settings.about.nutrientsCredit")}
        />
      </Card>
    </Screen>
  );
}
