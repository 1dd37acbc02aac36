const { version } = require('../package.json');

const APPLICATION_ID = 'mx.pizarron.app';
const BACKGROUND_COLOR = '#FFFFFF';
const ACCENT_COLOR = '#2563EB';

const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'Pizarrón usa la cámara para fotografiar el pizarrón de tu box y leer el entrenamiento.',
    NSPhotoLibraryUsageDescription:
      'Pizarrón abre la foto del pizarrón que elijas para leer el entrenamiento.',
  },
  en: {
    NSCameraUsageDescription:
      'Pizarrón uses the camera to photograph the whiteboard at your gym and read the workout.',
    NSPhotoLibraryUsageDescription:
      'Pizarrón opens the whiteboard photo that you choose to read the workout.',
  },
};

/** Declared by libraries or by the template, and not used: photos come from the system picker. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

/** Keyed by PostScript name, which is the only name under which iOS registers one embedded weight. */
const TEXT_FONTS = {
  'Inter-Regular': { weight: 400, file: 'inter/400Regular/Inter_400Regular.ttf' },
  'Inter-SemiBold': { weight: 600, file: 'inter/600SemiBold/Inter_600SemiBold.ttf' },
  'Inter-Bold': { weight: 700, file: 'inter/700Bold/Inter_700Bold.ttf' },
  'BarlowCondensed-Bold': { weight: 700, file: 'barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf' },
};

function createFontPluginOptions(repositoryPath) {
  const getFontPath = (file) => `${repositoryPath}/node_modules/@expo-google-fonts/${file}`;
  return {
    ios: { fonts: Object.values(TEXT_FONTS).map(({ file }) => getFontPath(file)) },
    android: {
      fonts: Object.entries(TEXT_FONTS).map(([fontFamily, { weight, file }]) => ({
        fontFamily,
        fontDefinitions: [{ path: getFontPath(file), weight }],
      })),
    },
  };
}

function createShareIntentFilter(host) {
  return {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, path: '/w' }],
  };
}

/** Returns the Expo config. `repositoryPath` is the repository root relative to the Expo project root. */
function createAppConfig(repositoryPath) {
  const getImagePath = (name) => `${repositoryPath}/assets/images/${name}.png`;
  const shareHost = URL.parse(process.env.EXPO_PUBLIC_SHARE_ORIGIN ?? '')?.hostname;
  return {
    name: 'Pizarrón',
    slug: 'pizarron',
    scheme: 'pizarron',
    version,
    icon: getImagePath('icon'),
    orientation: 'default',
    userInterfaceStyle: 'light',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: ACCENT_COLOR,
    locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: shareHost && [`applinks:${shareHost}`],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...PERMISSION_TEXTS.es,
        CFBundleDevelopmentRegion: 'es',
        CFBundleAllowMixedLocalizations: true,
        RCTAsyncStorageExcludeFromBackup: false,
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon'),
        monochromeImage: getImagePath('adaptive-icon'),
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: shareHost && [createShareIntentFilter(shareHost)],
    },
    // The CLI resolves the favicon against the working directory, not the project root.
    web: { output: 'single', lang: 'es', favicon: './assets/images/favicon.png' },
    plugins: [
      // Mods run in reverse order, so the first plugin sees the entitlement that expo-notifications adds.
      `${repositoryPath}/config/without-push-entitlement`,
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: getImagePath('splash-icon'), imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-font', createFontPluginOptions(repositoryPath)],
      ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
      ],
      ['expo-notifications', { icon: getImagePath('logo'), color: ACCENT_COLOR }],
      [`${repositoryPath}/config/with-async-storage-size`, { sizeInMb: 200 }],
      `${repositoryPath}/config/with-release-settings-check`,
    ],
    experiments: { typedRoutes: repositoryPath === '.', reactCompiler: true },
  };
}

module.exports = { createAppConfig };
