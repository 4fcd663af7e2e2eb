const { createNodeProject, createPhoneProject } = require('./test/config/projects')

// Emulator tests and benchmarks have their own configurations in test/config/.
module.exports = {
  testTimeout: 30_000,
  projects: [
    createNodeProject({
      displayName: 'domain',
      testMatch: ['<rootDir>/domain/**/*.test.ts'],
      setupFiles: ['console', 'hermesIntl'],
    }),
    createNodeProject({
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(domain|e2e)/', '\\.emulator\\.test'],
      setupFiles: ['console', 'intl'],
    }),
    createPhoneProject({
      platform: 'ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testPathIgnorePatterns: ['/node_modules/', '\\.android\\.test'],
    }),
    createPhoneProject({
      platform: 'android',
      testMatch: ['<rootDir>/**/*.android.test.tsx'],
    }),
  ],
}
