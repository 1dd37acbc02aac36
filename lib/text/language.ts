export const LANGUAGES = ['es', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Returns the first supported entry of the device's ordered `languageCodes`, or Spanish. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.some((language) => language === code)) ?? 'es'
  );
}
