import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'
import Constants from 'expo-constants'
import { readBuildConfiguration } from './readBuildConfiguration'

jest.mock('expo-constants', () => ({ expoConfig: {} }))

const exampleValues = parseEnv(readFileSync('.env.example', 'utf8'))
const completeValues = Object.fromEntries(
  Object.keys(exampleValues).map((key) => [key, 'https://example.com']),
)

it('when every value of .env.example is set but SENTRY_DSN, accepts them', () => {
  Constants.expoConfig!.extra = { ...completeValues, SENTRY_DSN: '' }

  expect(readBuildConfiguration().SENTRY_DSN).toBeUndefined()
})

it('when a required value is empty, names it', () => {
  Constants.expoConfig!.extra = { ...completeValues, FIREBASE_API_KEY: '' }

  expect(readBuildConfiguration).toThrow('FIREBASE_API_KEY is missing')
})
