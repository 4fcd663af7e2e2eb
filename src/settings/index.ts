export * from './ui/SettingsScreen'
export * from './ui/LicencesScreen'
