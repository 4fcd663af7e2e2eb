/** Younger users get simpler content, earlier break notices and private reminders. */
export const ADULT_AGE = 18
