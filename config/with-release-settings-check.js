const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');
const { z } = require('zod');

const releaseSettingsSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'Expected an https URL' }),
  EXPO_PUBLIC_SHARE_ORIGIN: z
    .string()
    .regex(/^https:\/\/[^/:?#]+\/?$/, 'Expected an https origin without a port or path'),
  EXPO_PUBLIC_AI_PROVIDER_NAME: z.string().min(1),
});

function checkReleaseSettings(config) {
  const { error } = releaseSettingsSchema.safeParse(process.env);
  if (!error || process.env.APP_VARIANT === 'development') return config;
  throw new Error(
    `Invalid release settings (set APP_VARIANT=development for a development build):\n${z.prettifyError(error)}`,
  );
}

/** Config plugin that stops the generation of a release's native project when a build setting is invalid. */
module.exports = function withReleaseSettingsCheck(config) {
  return withInfoPlist(withAndroidManifest(config, checkReleaseSettings), checkReleaseSettings);
};
