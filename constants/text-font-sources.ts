import type { FontSource } from 'expo-font';

/** The text fonts to load at run time. A phone has none: the expo-font config plugin embeds them. */
export const TEXT_FONT_SOURCES: Record<string, FontSource> = {};
