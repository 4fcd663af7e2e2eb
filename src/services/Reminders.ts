export type ReminderPermission = 'granted' | 'denied' | 'undetermined'

export interface Reminders {
  getPermission(): Promise<ReminderPermission>
  requestPermission(): Promise<ReminderPermission>
  /** Adds one notification at `time`. */
  schedule(time: Date, text: string): Promise<void>
  /** Cancels every pending notification and dismisses the delivered ones. */
  cancel(): Promise<void>
}
