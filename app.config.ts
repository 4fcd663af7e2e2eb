import type { ExpoConfig } from 'expo/config'
import type { WithAndroidWidgetsParams } from 'react-native-android-widget'
import colors from './assets/widget/colors.json'

const APP_ID = process.env.APP_ID || 'app.heartwood'

// readBuildConfiguration validates these at start-up. They ship inside the app, so none is secret.
const SETTING_NAMES = [
  'AI_PROVIDER_NAME',
  'APPLE_REDIRECT_URL',
  'APPLE_SERVICES_ID',
  'FIREBASE_API_KEY',
  'FIREBASE_APP_ID',
  'FIREBASE_PROJECT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
  'GOOGLE_IOS_CLIENT_ID',
  'PRIVACY_URL',
  'SENTRY_DSN',
  'TERMS_URL',
]

// Both widgets draw outside the app, so they get their own copy of these files.
const WIDGET_FONTS: WithAndroidWidgetsParams['fonts'] = [
  './node_modules/@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf',
  './node_modules/@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
  './node_modules/@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf',
]

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: WIDGET_FONTS,
  widgets: [
    {
      name: 'Today',
      label: 'Today',
      description: 'See your next task, and mark it done.',
      previewImage: './assets/widget/preview.png',
      minWidth: '140dp',
      minHeight: '140dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // Android's shortest period. It moves the widget to the next entry while the app is closed.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
}

function describeCollectedData(type: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  }
}

function describeAccessedApi(category: string, reasons: string[]) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  }
}

const config: ExpoConfig = {
  name: 'Heartwood',
  slug: 'heartwood',
  // Google sign-in returns to the second scheme.
  scheme: ['heartwood', APP_ID],
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  backgroundColor: colors.surfaceScreen.light,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: process.env.BUILD_NUMBER || '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        describeCollectedData('UserID', true),
        describeCollectedData('EmailAddress', true),
        describeCollectedData('OtherUserContent', true),
        describeCollectedData('OtherDataTypes', true),
        describeCollectedData('ProductInteraction', true),
        describeCollectedData('PurchaseHistory', true),
        describeCollectedData('CrashData', false),
        describeCollectedData('OtherDiagnosticData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        // CA92.1 is the app's own defaults, and 1C8F.1 those of its App Group.
        describeAccessedApi('UserDefaults', ['CA92.1', '1C8F.1']),
        describeAccessedApi('FileTimestamp', ['C617.1']),
        describeAccessedApi('SystemBootTime', ['35F9.1']),
        describeAccessedApi('DiskSpace', ['E174.1']),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(process.env.BUILD_NUMBER || 1),
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: '#F7E8CB',
    },
    // The template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    'expo-localization',
    './plugins/withoutPushEntitlement',
    [
      'expo-notifications',
      { icon: './assets/app/notification-icon.png', color: colors.textAccent.light },
    ],
    // The accelerometer needs no permission.
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash-icon.png',
        imageWidth: 160,
        backgroundColor: colors.surfaceScreen.light,
        dark: { backgroundColor: colors.surfaceScreen.dark },
      },
    ],
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    ['./plugins/withWidgetFonts', { fonts: WIDGET_FONTS }],
    '@bacons/apple-targets',
    ['react-native-android-widget', androidWidgets],
  ],
  extra: Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name]])),
  experiments: { reactCompiler: true },
}

export default config
