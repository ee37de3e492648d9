import { atom, useAtomValue } from "jotai";

import { createI18n } from "../core/i18n/createI18n";
import { Formatter } from "../core/i18n/Formatter";
import { languageAtom } from "./preferences";
import { type AppStore, servicesAtom } from "./services";

export const i18nAtom = atom((get) => createI18n(get(languageAtom)));

const uses24HourClockAtom = atom(true);

export const formatterAtom = atom(
  (get) => new Formatter(get(i18nAtom).t, get(uses24HourClockAtom)),
);

export function useFormatter(): Formatter {
  return useAtomValue(formatterAtom);
}

/** Follows the phone's 12- or 24-hour setting. */
export function watchClockFormat(store: AppStore): void {
  const { system } = store.get(servicesAtom);
  const readSetting = (): void =>
    store.set(uses24HourClockAtom, system.getLocale().uses24HourClock);
  system.onResume(readSetting);
  readSetting();
}
