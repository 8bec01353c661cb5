require('tsx/cjs');

const { WIDGET_THEME } = require('../../theme/widgetTheme');

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const [topColor, bottomColor] = WIDGET_THEME.getSkyColors();

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'RainvaneWidgets',
  displayName: config.name,
  // The first version that configures widgets through App Intents.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: { $accent: bottomColor, defaultSkyTop: topColor, defaultSkyBottom: bottomColor },
});
