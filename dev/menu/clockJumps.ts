import { addHours } from 'date-fns/addHours'
import { addDays, getEffectiveDate, getZonedTimestamp, type Moment } from '@domain/calendar'

/** Returns the first instant after `moment` at which the local time is `time`. */
function getNextOccurrence({ timestamp, timeZone }: Moment, time: string): Date {
  const date = getEffectiveDate(timestamp, timeZone)
  const occurrence = getZonedTimestamp(date, time, timeZone)
  return occurrence > timestamp ? occurrence : getZonedTimestamp(addDays(date, 1), time, timeZone)
}

/** Every jump goes forward, as an account's effective date never decreases. */
export const CLOCK_JUMPS: { label: string; getTarget(moment: Moment): Date }[] = [
  { label: 'Evening', getTarget: (moment) => getNextOccurrence(moment, '20:00') },
  { label: 'Next morning', getTarget: (moment) => getNextOccurrence(moment, '07:00') },
  { label: '+1 day', getTarget: ({ timestamp }) => addHours(timestamp, 24) },
  { label: '+15 days', getTarget: ({ timestamp }) => addHours(timestamp, 15 * 24) },
]
