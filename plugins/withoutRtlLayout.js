const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, but Android would mirror it on a phone with a right-to-left locale. */
module.exports = function withoutRtlLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
