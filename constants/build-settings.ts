// Expo inlines each `process.env.EXPO_PUBLIC_*` expression at build time.
export const API_URL: string | undefined = process.env.EXPO_PUBLIC_API_URL || undefined;
export const SHARE_ORIGIN: string | undefined = process.env.EXPO_PUBLIC_SHARE_ORIGIN || undefined;
export const AI_PROVIDER_NAME: string | undefined = process.env.EXPO_PUBLIC_AI_PROVIDER_NAME || undefined;
