import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../atoms/services";
import { Icon } from "../Icon";
import { ListRow } from "../ListRow";
import { ListSection } from "../ListSection";

const CREDITS = [
  { name: "quran", url: "https://tanzil.net" },
  { name: "cities", url: "https://www.geonames.org" },
] as const;

/** The attributions and links that the licences of the bundled data require. */
export function PrayerCredits({
  children,
}: {
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <ListSection title={t("prayer.credits.title")}>
      {CREDITS.map(({ name, url }) => (
        <ListRow
          key={name}
          role="link"
          title={t(`prayer.credits.${name}`)}
          description={t(`prayer.credits.${name}Source`)}
          trailing={<Icon name="open-in-new" size={20} />}
          onPress={() => system.openUrl(url)}
          testID={`credit-${name}`}
        />
      ))}
      {children}
    </ListSection>
  );
}
