import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/AppText";
import { Card } from "../../../components/Card";
import { Screen } from "../../../components/Screen";

export function PolicyScreen({
  route: { name },
}: {
  route: { name: "Privacy" | "Terms" };
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`settings.${name}.title`)}
      testID={`${name.toLowerCase()}-screen`}
    >
      {t(`settings.${name}.sections`, { returnObjects: true }).map(
        ({ heading, text }) => (
          <Card key={heading}>
            <AppText variant="titleMedium" role="heading">
              {heading}
            </AppText>
            <AppText isMuted>{text}</AppText>
          </Card>
        ),
      )}
    </Screen>
  );
}
