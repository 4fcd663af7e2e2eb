const colors = require('../../assets/widget/colors.json')

const APP_GROUPS_KEY = 'com.apple.security.application-groups'
const IMAGE_NAMES = ['contours', 'feather', 'seal', 'slice']

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'HeartwoodWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // Buttons in a widget need iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
  colors: { ...colors, $accent: colors.textAccent, $widgetBackground: colors.surfaceScreen },
  images: Object.fromEntries(
    IMAGE_NAMES.map((name) => [name, { '3x': `../../assets/widget/${name}.png` }]),
  ),
})
