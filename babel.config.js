const path = require('node:path')

module.exports = function createBabelConfig(api) {
  const isTest = api.env('test')

  return {
    // The preset runs React Compiler, which `experiments.reactCompiler` in the app config enables.
    presets: ['babel-preset-expo'],
    plugins: [
      ['inline-import', { extensions: ['.sql'] }],
      '@lingui/babel-plugin-lingui-macro',
      [
        'react-native-unistyles/plugin',
        {
          // `root` is relative to Metro's project root, which is dev/ during development.
          root: 'src',
          autoProcessPaths: [path.join(__dirname, 'src'), path.join(__dirname, 'dev')],
        },
      ],
      // Jest runs CommonJS, which has no `import()`.
      ...(isTest ? ['dynamic-import-node'] : []),
    ],
  }
}
