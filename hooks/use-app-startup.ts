import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { TEXT_FONT_SOURCES } from '@/constants/text-font-sources';
import { selectLanguage } from '@/lib/text/language';
import { i18n } from '@/locales/i18n';

import { useEntitlement } from './use-entitlement';
import { useProfile } from './use-profile';
import { useSettings } from './use-settings';

const FONT_SOURCES = { ...TEXT_FONT_SOURCES, ...MaterialIcons.font };

/** Loads the fonts and the documents that every screen reads, and applies the language. Returns true when done. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { profile, isLoaded: isProfileLoaded } = useProfile();
  const areSettingsLoaded = useSettings().isLoaded;
  const isEntitlementLoaded = useEntitlement().isLoaded;
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = profile.language ?? deviceLanguage;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    (areFontsLoaded || fontError !== null) && isProfileLoaded && areSettingsLoaded && isEntitlementLoaded
  );
}
