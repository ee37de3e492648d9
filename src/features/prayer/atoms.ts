import { atom } from "jotai";

import {
  prayerSettingsAtom,
  ramadanStatusAtom,
  updatePrayerSettingsAtom,
} from "../../atoms/prayer";
import { profileAtom } from "../../atoms/profile";
import { setFasting } from "../../domain/prayer/ramadan";
import { listRamadanDays } from "../../domain/prayer/ramadanStatus";
import type { DateRange } from "../../models/time";

const nextFastDateAtom = atom((get) => get(ramadanStatusAtom)?.nextFastDate);

/** The days of the current or next Ramadan whose Iftar has not passed. */
export const remainingRamadanDaysAtom = atom((get) => {
  const startDate = get(nextFastDateAtom);
  const birthDate = get(profileAtom)?.birthDate ?? null;
  return startDate
    ? listRamadanDays(get(prayerSettingsAtom), birthDate, startDate)
    : [];
});

export const saveFastingAtom = atom(
  null,
  (get, set, range: DateRange, isFasting: boolean) => {
    const { notFastingRanges } = get(prayerSettingsAtom);
    set(updatePrayerSettingsAtom, {
      notFastingRanges: setFasting(notFastingRanges, range, isFasting),
    });
  },
);
