export * from './ui/SealDayScreen/SealDayScreen'
export * from './ui/TaskScreen/TaskScreen'
export * from './ui/TodayScreen/TodayScreen'
