const { cp } = require('node:fs/promises')
const path = require('node:path')
const { withDangerousMod } = require('expo/config-plugins')

/** Copies `fonts` into the iOS widget target, which is a separate bundle from the app. */
module.exports = function withWidgetFonts(config, { fonts }) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest
      for (const font of fonts) {
        const outputPath = path.join(projectRoot, 'targets/widget/fonts', path.basename(font))
        await cp(path.join(projectRoot, font), outputPath)
      }
      return modConfig
    },
  ])
}
