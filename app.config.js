module.exports = {
  name: 'Pizarrón',
  slug: 'pizarron',
  scheme: 'pizarron',
  version: require('./package.json').version,
  userInterfaceStyle: 'light',
  ios: { infoPlist: { RCTAsyncStorageExcludeFromBackup: false } },
  web: { output: 'single' },
  plugins: ['expo-router', [require.resolve('./config/with-async-storage-size'), { sizeInMb: 200 }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};
