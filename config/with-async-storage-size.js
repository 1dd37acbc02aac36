const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Config plugin that raises the Android AsyncStorage database limit from 6 MB to `sizeInMb`. */
module.exports = function withAsyncStorageSize(config, { sizeInMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return gradleConfig;
  });
};
