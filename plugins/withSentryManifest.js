const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Features of Sentry's Android SDK that bypass `beforeSend` and have no JavaScript option. */
const disabledFeatures = [
  'io.sentry.anr.enable',
  'io.sentry.breadcrumbs.activity-lifecycle',
  'io.sentry.breadcrumbs.app-components',
  'io.sentry.breadcrumbs.app-lifecycle',
  'io.sentry.breadcrumbs.network-events',
  'io.sentry.breadcrumbs.system-events',
  'io.sentry.breadcrumbs.user-interaction',
];

module.exports = function withSentryManifest(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const name of disabledFeatures) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifestConfig;
  });
};
