const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function setAccentColor(colorsConfig, value) {
  const color = { name: 'colorAccent', value };
  colorsConfig.modResults = AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, color);
  return colorsConfig;
}

function addAccentToTheme(stylesConfig) {
  stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: 'colorAccent',
    value: '@color/colorAccent',
  });
  return stylesConfig;
}

/**
 * Colors Android's own controls, such as the date dialog and text selection handles. The date
 * picker's plugin is not used because it forces a light dialog in dark mode.
 */
module.exports = function withAndroidAccent(config, { light, dark }) {
  config = withAndroidColors(config, (colorsConfig) => setAccentColor(colorsConfig, light));
  config = withAndroidColorsNight(config, (colorsConfig) => setAccentColor(colorsConfig, dark));
  return withAndroidStyles(config, addAccentToTheme);
};
