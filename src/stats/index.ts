export * from './ui/StatsScreen'
export * from './ui/RingHistoryScreen'
