export * from './ui/ManifestScreen'
export * from './ui/PracticeScreen'
export * from './ui/KeepPracticeToggle'
