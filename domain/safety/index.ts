export * from './detectCrisisLanguage'
export * from './getHelpline'
