require('tsx/cjs');

const { ACCENT_COLORS } = require('../../src/theme/colors');

const gradientColors = ['tram', 'bus', 'bike'].flatMap((mode) => {
  const { light, dark } = ACCENT_COLORS[mode];
  return [
    [`${mode}Top`, { light: light.gradient[0], dark: dark.gradient[0] }],
    [`${mode}Bottom`, { light: light.gradient[1], dark: dark.gradient[1] }],
  ];
});

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'CierzoWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  // App Intent configuration and buttons in widgets require iOS 17.
  deploymentTarget: '17.0',
  frameworks: ['CoreLocation'],
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: { light: ACCENT_COLORS.brand.light.accent, dark: ACCENT_COLORS.brand.dark.accent },
    $widgetBackground: ACCENT_COLORS.brand.light.gradient[1],
    ...Object.fromEntries(gradientColors),
  },
});
