import Constants from 'expo-constants'
import { z } from 'zod'
import { parseConfiguration } from '@domain/configuration'

const httpsUrlSchema = z.string().url().startsWith('https://')

/** Everything here ships inside the app, so none of it is secret. */
const buildConfigurationSchema = z.object({
  AI_PROVIDER_NAME: z.string(),
  APPLE_REDIRECT_URL: httpsUrlSchema,
  APPLE_SERVICES_ID: z.string(),
  FIREBASE_API_KEY: z.string(),
  FIREBASE_APP_ID: z.string(),
  FIREBASE_PROJECT_ID: z.string(),
  GOOGLE_ANDROID_CLIENT_ID: z.string(),
  GOOGLE_IOS_CLIENT_ID: z.string(),
  PRIVACY_URL: httpsUrlSchema,
  SENTRY_DSN: httpsUrlSchema.optional(),
  TERMS_URL: httpsUrlSchema,
})

export type BuildConfiguration = z.infer<typeof buildConfigurationSchema>

/** Reads what the app config copied from the build's environment. Throws, naming each bad value. */
export function readBuildConfiguration(): BuildConfiguration {
  return parseConfiguration(buildConfigurationSchema, Constants.expoConfig?.extra ?? {})
}
