// Interfaces only. The implementations in `native/` and `firebase/` are imported by entry points.
export type * from './Authentication'
export type * from './Backend'
export type * from './Billing'
export type * from './Reminders'
export type * from './Services'
export * from './ServicesContext'
export type * from './SqlDriver'
