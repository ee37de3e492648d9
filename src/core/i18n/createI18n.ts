// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six forms.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "../../models/preferences";
import { ar } from "./locales/ar";
import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: language === "ar" ? ar : en } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
  instance.init();
  return instance;
}

export function getDirection(language: Language): "ltr" | "rtl" {
  return language === "ar" ? "rtl" : "ltr";
}
