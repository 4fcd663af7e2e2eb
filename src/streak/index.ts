export * from './operations/getStreakSummary'
export * from './ui/DayMarkerRow'
export * from './ui/StreakCarePanel'
export * from './ui/useMilestoneNames'
