export * from './ui/JournalScreen'
export * from './ui/JournalSearchScreen'
export * from './ui/ExportJournalButton'
