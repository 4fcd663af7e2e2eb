const path = require('node:path')
const androidPreset = require('jest-expo/android/jest-preset')
const iosPreset = require('jest-expo/ios/jest-preset')
const expoPreset = require('jest-expo/jest-preset')

const SOURCE_PATTERN = '\\.[jt]sx?$'
const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@gorhom',
  'jose',
]

const commonOptions = {
  rootDir: path.resolve(__dirname, '../..'),
  // jest-expo derives these from the `paths` of tsconfig.json.
  moduleNameMapper: expoPreset.moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/(dist|\\.cache|functions/lib|dev/functions/lib)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
}

function createTransform(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true }
  return { ...expoPreset.transform, [SOURCE_PATTERN]: ['babel-jest', { caller }] }
}

/** A project without React Native. `setupFiles` names files in test/setup/. */
function createNodeProject({ setupFiles, ...options }) {
  return {
    ...commonOptions,
    testEnvironment: 'node',
    transform: createTransform('ios'),
    setupFilesAfterEnv: setupFiles.map((name) => `<rootDir>/test/setup/${name}.ts`),
    ...options,
  }
}

/** A project on jest-expo's preset for `platform`, which is `ios` or `android`. */
function createPhoneProject({ platform, ...options }) {
  const { watchPlugins, ...preset } = platform === 'ios' ? iosPreset : androidPreset
  return {
    ...preset,
    ...commonOptions,
    displayName: platform,
    transform: createTransform(platform),
    setupFilesAfterEnv: ['nativeLibraries', 'console', 'styleSheet', 'intl'].map(
      (name) => `<rootDir>/test/setup/${name}.ts`,
    ),
    ...options,
  }
}

module.exports = { createNodeProject, createPhoneProject }
