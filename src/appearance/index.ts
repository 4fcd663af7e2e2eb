export * from './themePreference'
export * from './useThemeName'
