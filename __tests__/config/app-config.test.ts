import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { createAppConfig } from '@/config/create-app-config';
import { fontFamilies } from '@/constants/theme';

const RELEASE_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_SHARE_ORIGIN: 'https://example.com',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
};

/** Evaluates the config plugins without writing a native project. */
function introspectConfig(settings, ...flags) {
  const env = {
    ...process.env,
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    APP_VARIANT: '',
    ...settings,
  };
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', ...flags], { env, encoding: 'utf8' });
}

test('a release declares its links, backups and storage limit, and no unused permission', () => {
  const { ios, android } = JSON.parse(introspectConfig(RELEASE_SETTINGS, '--json').stdout)._internal
    .modResults;
  expect(ios.entitlements).toEqual({ 'com.apple.developer.associated-domains': ['applinks:example.com'] });
  expect(ios.infoPlist).toMatchObject({
    RCTAsyncStorageExcludeFromBackup: false,
    UIBackgroundModes: ['audio'],
  });
  expect(ios.infoPlist.NSCameraUsageDescription).toMatch(/^Pizarrón usa la cámara/);
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
  const { manifest } = android.manifest;
  expect(manifest['uses-permission']).toContainEqual({
    $: { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
  });
  expect(JSON.stringify(manifest.application)).toContain('"android:host":"example.com"');
});

test('a release requires the share origin, and a development build does not', () => {
  const settings = { ...RELEASE_SETTINGS, EXPO_PUBLIC_SHARE_ORIGIN: '' };
  expect(introspectConfig(settings)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('EXPO_PUBLIC_SHARE_ORIGIN'),
  });
  expect(introspectConfig({ ...settings, APP_VARIANT: 'development' }).status).toBe(0);
});

test('both platforms embed each text font under the name that the theme uses', () => {
  const [, { ios, android }] = createAppConfig('.').plugins.find(([name]) => name === 'expo-font');
  expect(android.fonts.map(({ fontFamily }) => fontFamily)).toEqual(Object.values(fontFamilies));
  for (const [index, fontFamily] of Object.values(fontFamilies).entries()) {
    // iOS reads the PostScript name from the font's name table, which is UTF-16BE.
    const postScriptName = Buffer.from(fontFamily, 'utf16le').swap16();
    expect(readFileSync(ios.fonts[index]).includes(postScriptName)).toBe(true);
  }
});
