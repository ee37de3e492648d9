import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row } from "../components/Row";
import { Screen } from "../components/Screen";
import { BuddyCard } from "../features/buddy/components/BuddyCard";
import { GymCard } from "../features/gym/components/GymCard";
import { PrayerCard } from "../features/prayer/components/PrayerCard";
import { ReportCard } from "../features/report/components/ReportCard";
import { MenuScanCard } from "../features/scan/components/MenuScanCard";
import { ScheduleCard } from "../features/schedule/components/ScheduleCard";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("common.tabs.More")} testID="more-screen">
      <Row wraps>
        <ScheduleCard />
        <GymCard />
        <PrayerCard />
        <ReportCard />
        <MenuScanCard />
        <BuddyCard />
      </Row>
    </Screen>
  );
}
