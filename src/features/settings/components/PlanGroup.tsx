import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../atoms/i18n";
import { prayerSettingsAtom } from "../../../atoms/prayer";
import { languageAtom } from "../../../atoms/preferences";
import { profileAtom } from "../../../atoms/profile";
import { scheduleAtom } from "../../../atoms/schedule";
import { Card } from "../../../components/Card";
import { ListRow } from "../../../components/ListRow";
import { ListSection } from "../../../components/ListSection";
import { NoProfilePrompt } from "../../../components/NoProfilePrompt";
import { formatLocation } from "../../../core/i18n/prayerText";

export function PlanGroup(): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatter();
  const navigation = useNavigation();
  const language = useAtomValue(languageAtom);
  const profile = useAtomValue(profileAtom);
  const { shifts, pattern } = useAtomValue(scheduleAtom);
  const prayerSettings = useAtomValue(prayerSettingsAtom);

  function describeSchedule(): string {
    const usedShifts = shifts.filter((shift) =>
      pattern.shiftIds.includes(shift.id),
    );
    if (usedShifts.length === 0) return t("onboarding.work.noWorkDays");
    if (usedShifts.length > 1) return t("settings.schedule.varies");
    return formatTimeRange(usedShifts[0].startTime, usedShifts[0].endTime);
  }

  function describePrayer(): string {
    if (!prayerSettings.isEnabled) return t("common.off");
    return prayerSettings.location
      ? formatLocation(prayerSettings.location, t, language)
      : t("prayer.location.choose");
  }

  if (!profile) {
    return (
      <Card>
        <NoProfilePrompt />
      </Card>
    );
  }
  return (
    <ListSection title={t("settings.groups.plan")}>
      <ListRow
        icon="account-outline"
        title={t("profile.title")}
        description={t("settings.profileSummary", {
          heightCm: profile.heightCm,
          weightKg: profile.weightKg,
        })}
        onPress={() => navigation.navigate("ProfileEditor", { profile })}
        testID="settings-profile"
      />
      <ListRow
        icon="calendar-month-outline"
        category="work"
        title={t("schedule.title")}
        description={describeSchedule()}
        onPress={() => navigation.navigate("Schedule")}
        testID="settings-schedule"
      />
      <ListRow
        icon="silverware-fork-knife"
        category="meal"
        title={t("common.tabs.Meals")}
        description={t("settings.mealsSummary")}
        onPress={() => navigation.navigate("MealSettings")}
        testID="settings-meals"
      />
      <ListRow
        icon="mosque"
        category="prayer"
        title={t("prayer.title")}
        description={describePrayer()}
        onPress={() => navigation.navigate("PrayerSettings")}
        testID="settings-prayer"
      />
    </ListSection>
  );
}
