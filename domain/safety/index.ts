export * from './adultAge'
export * from './detectCrisisLanguage'
export * from './getHelpline'
