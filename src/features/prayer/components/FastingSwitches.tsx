import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { currentDateAtom } from "../../../atoms/clock";
import {
  prayerSettingsAtom,
  updatePrayerSettingsAtom,
} from "../../../atoms/prayer";
import { profileAtom } from "../../../atoms/profile";
import { Card } from "../../../components/Card";
import { SwitchRow } from "../../../components/SwitchRow";
import { isFastingDate, isFastingOptIn } from "../../../domain/prayer/ramadan";
import { countDaysBetween } from "../../../domain/time/localDate";
import type { RamadanStatus } from "../../../models/prayer";
import { remainingRamadanDaysAtom, saveFastingAtom } from "../atoms";

/** The opt-in under 13, and "Not fasting" for the next fast or the month. */
export function FastingSwitches({
  status,
}: {
  status: RamadanStatus;
}): ReactNode {
  const { t } = useTranslation();
  const today = useAtomValue(currentDateAtom);
  const birthDate = useAtomValue(profileAtom)?.birthDate ?? null;
  const settings = useAtomValue(prayerSettingsAtom);
  const days = useAtomValue(remainingRamadanDaysAtom);
  const updatePrayerSettings = useSetAtom(updatePrayerSettingsAtom);
  const saveFasting = useSetAtom(saveFastingAtom);
  const { phase, month, nextFastDate: startDate } = status;
  const isOptIn = isFastingOptIn(birthDate, startDate);

  return (
    <Card isList>
      {isOptIn && (
        <SwitchRow
          title={t("prayer.ramadan.childFasting")}
          description={t("prayer.ramadan.childFastingHint")}
          isOn={settings.isChildFastingOn}
          onChange={(isChildFastingOn) =>
            updatePrayerSettings({ isChildFastingOn })
          }
          testID="child-fasting"
        />
      )}
      {(!isOptIn || settings.isChildFastingOn) && (
        <>
          {countDaysBetween(today, startDate) <= 1 && (
            <SwitchRow
              title={t(
                startDate === today
                  ? "prayer.ramadan.notFastingToday"
                  : "prayer.ramadan.notFastingTomorrow",
              )}
              isOn={!isFastingDate(settings, birthDate, startDate)}
              onChange={(isOn) =>
                saveFasting({ startDate, endDate: startDate }, !isOn)
              }
              testID="not-fasting-day"
            />
          )}
          <SwitchRow
            title={t(
              phase === "ongoing"
                ? "prayer.ramadan.notFastingRest"
                : "prayer.ramadan.notFastingMonth",
            )}
            description={t("prayer.ramadan.notFastingHint")}
            isOn={days.every((day) => !day.isFasting)}
            onChange={(isOn) =>
              saveFasting({ startDate, endDate: month.endDate }, !isOn)
            }
            testID="not-fasting-month"
          />
        </>
      )}
    </Card>
  );
}
