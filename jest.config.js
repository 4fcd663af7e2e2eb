const { availableParallelism } = require('node:os')
const { createNodeProject, createPhoneProject } = require('./test/config/projects')

// Emulator tests and benchmarks have their own configurations in test/config/.
module.exports = {
  // With one worker Jest runs in its own process, where the query cache's timers delay the exit.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  testTimeout: 60_000,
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
