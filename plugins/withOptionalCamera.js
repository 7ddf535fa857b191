const { withAndroidManifest } = require('expo/config-plugins');

/** The CAMERA permission implies both, and Google Play hides an app from devices that lack one. */
const cameraFeatures = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      ({ $ }) => !cameraFeatures.includes($['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...cameraFeatures.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' },
      })),
    ];
    return manifestConfig;
  });
};
