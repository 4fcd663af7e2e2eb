export * from './ui/ReminderSettings'
export * from './ui/ReminderScheduler'
export * from './ui/ReminderOfferSheet'
