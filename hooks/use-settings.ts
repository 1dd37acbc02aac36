import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema';
import { settingsDefinition } from '@/storage/definitions/settings';

import { useDocument } from './use-storage';

export function useSettings() {
  const { document, value, isLoaded } = useDocument(settingsDefinition);
  const updateSettings = (changes: Partial<Settings>) =>
    document.update((current) => ({ ...DEFAULT_SETTINGS, ...current, ...changes }));
  return { settings: value ?? DEFAULT_SETTINGS, updateSettings, isLoaded };
}
