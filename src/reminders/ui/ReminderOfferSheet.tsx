import type { ReactNode } from 'react'

export function ReminderOfferSheet(): ReactNode {
  return null
}
