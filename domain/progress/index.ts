export * from './levels'
export * from './milestones'
export * from './points'
export * from './streak'
