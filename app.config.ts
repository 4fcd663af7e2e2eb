import type { ExpoConfig } from 'expo/config'

const config: ExpoConfig = {
  name: 'Heartwood',
  slug: 'heartwood',
  scheme: 'heartwood',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.heartwood' },
  android: { package: 'app.heartwood' },
  plugins: ['expo-localization'],
  experiments: { reactCompiler: true },
}

export default config
