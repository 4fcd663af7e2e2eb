const { createNodeProject } = require('./projects')

module.exports = createNodeProject({
  testMatch: ['<rootDir>/**/*.emulator.test.ts'],
  setupFiles: ['console', 'intl'],
  testTimeout: 60_000,
})
