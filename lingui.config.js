/** @type {import('@lingui/conf').LinguiConfig} */
module.exports = {
  locales: ['en'],
  sourceLocale: 'en',
  catalogs: [
    {
      path: '<rootDir>/src/intl/messages/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '**/*.bench.*', '**/*.stories.*'],
    },
  ],
  format: 'po',
  formatOptions: { lineNumbers: false },
}
