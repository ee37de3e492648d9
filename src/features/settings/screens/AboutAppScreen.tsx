import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/services";
import { AppLogo } from "../../../components/AppLogo";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { PrayerCredits } from "../../../components/prayer/PrayerCredits";
import { Fill, Row } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { SkyCard } from "../../../components/Sky";
import { SkyText } from "../../../components/SkyText";
import type { RouteProps } from "../../../models/routes";

export function AboutAppScreen({ navigation }: RouteProps<"About">): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Screen title={t("settings.about.title")} testID="about-screen">
      <SkyCard phase="dawn">
        <Row>
          <Fill>
            <SkyText variant="headlineLarge">{t("common.appName")}</SkyText>
            <SkyText isMuted>{t("settings.about.meaning")}</SkyText>
            <SkyText variant="bodySmall" isMuted>
              {t("settings.about.version", { version: system.getAppVersion() })}
            </SkyText>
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
      <PrayerCredits>
        <ListRow
          title={t("settings.about.nutrients")}
          description={t("settings.about.nutrientsCredit")}
        />
      </PrayerCredits>
    </Screen>
  );
}
