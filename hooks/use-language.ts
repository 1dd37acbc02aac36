import { useTranslation } from 'react-i18next';

import { selectLanguage, type Language } from '@/lib/text/language';

/** Returns the language that the interface is showing. */
export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
