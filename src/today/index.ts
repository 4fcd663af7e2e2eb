export * from './ui/TodayScreen'
export * from './ui/TaskScreen'
export * from './ui/SealDayScreen'
