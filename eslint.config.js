const { readdirSync } = require('node:fs')
const path = require('node:path')
const { fixupPluginRules } = require('@eslint/compat')
const queryPlugin = require('@tanstack/eslint-plugin-query')
const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const jestPlugin = require('eslint-plugin-jest')
const linguiPlugin = require('eslint-plugin-lingui')
const accessibilityPlugin = require('eslint-plugin-react-native-a11y')

const TEST_FILES = ['**/*.{test,bench}.{ts,tsx}', '**/test/**', 'e2e/**']

const FORBIDDEN_IMPORTS = {
  domain: ['src', 'functions', 'dev', 'test', 'e2e', 'scripts'],
  src: ['functions', 'dev', 'test', 'e2e', 'scripts'],
  functions: ['src', 'dev', 'test', 'e2e', 'scripts'],
  'index.ts': ['functions', 'dev', 'test', 'e2e', 'scripts'],
  dev: ['test', 'e2e', 'scripts'],
}

const directionZones = Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({
  target,
  from,
  message: 'Imports point one way: dev -> src or functions -> domain.',
}))

const sourceEntries = readdirSync(path.join(__dirname, 'src'), { withFileTypes: true })

const featureZones = sourceEntries
  .filter((entry) => entry.isDirectory())
  .map((feature) => ({
    target: sourceEntries.filter((entry) => entry !== feature).map(({ name }) => `src/${name}`),
    from: `src/${feature.name}`,
    // The database module collects every feature's Drizzle tables.
    except: ['./index.ts', './schema'],
    message: `Import this feature through '@/${feature.name}'.`,
  }))

module.exports = defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,migrations}/',
    'dev/{android,ios,functions/lib}/',
    '{android,ios,functions/lib,test-results,src/intl/messages}/',
  ]),
  expoConfig,
  queryPlugin.configs['flat/recommended'],
  {
    settings: { 'import/internal-regex': '^@(domain|functions|dev|test)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      '@tanstack/query/exhaustive-deps': [
        'error',
        // These are constant for the lifetime of a query client.
        { allowlist: { variables: ['session', 'services'] } },
      ],
      // These parse every imported package, and TypeScript reports the same mistakes.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...directionZones, ...featureZones] },
      ],
    },
  },
  {
    files: ['**/*.tsx'],
    plugins: { 'react-native-a11y': fixupPluginRules(accessibilityPlugin) },
    rules: {
      ...accessibilityPlugin.configs.all.rules,
      // A hint belongs only on a control whose label does not explain its result.
      'react-native-a11y/has-accessibility-hint': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.stories.tsx', 'src/{services,data,telemetry}/**'],
    extends: [linguiPlugin.configs['flat/recommended']],
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          ignore: [
            // Identifiers, tokens and paths: no space, and no leading capital.
            '^[^A-Z\\s]\\S*$',
            // Constants and PascalCase names of two or more words.
            '^[A-Z0-9_-]+$',
            '^([A-Z][a-z]+){2,}$',
            // Text without a word, CSS values and SVG path data.
            '^(?!.*[A-Za-z]{2})',
            '(rgba?|matrix|rotate|translate|scale)\\(|\\dpx ',
            '^M[\\d.-][\\d\\s.,ACHLMQSTVZachlmqstvz-]+$',
            '^Heartwood$',
          ],
          ignoreNames: [
            'name',
            'screen',
            'initialRouteName',
            'displayName',
            'fontFamily',
            'testID',
          ],
          ignoreFunctions: [
            '*Error',
            'console.*',
            'StyleSheet.create',
            'sql',
            'sql.raw',
            '*.execute',
            '*.navigate',
            '*.popTo',
            '*.push',
            '*.replace',
            'navigate',
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{test,bench}.{ts,tsx}'],
    ignores: ['e2e/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'assert*', 'fc.assert', 'report*'] },
      ],
    },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
)
