export const LANGUAGES = ["en", "ar"] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_MODES = ["system", "light", "dark"] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Flags that every root needs, including when the database is unreadable. */
export interface Preferences {
  language: Language;
  themeMode: ThemeMode;
  /** True once the user has finished or left onboarding. */
  isOnboardingClosed: boolean;
}

/** Each language's name in that language, so that its readers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  ar: "العربية",
};
