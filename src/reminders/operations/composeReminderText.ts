import { t } from '@lingui/core/macro'
import { formatDayAndMonth } from '@/intl'
import { countDaysBetween } from '@domain/calendar'
import { getMentor } from '@domain/mentors'
import type { Note } from '@domain/records'
import { collapseWhitespace, truncateText } from '@domain/text'
import type { ReminderQuote } from './findReminderQuote'

const MAX_QUOTE_GRAPHEMES = 140

export interface ReminderText {
  title: string
  body: string
}

function getNoteTitle(note: Note, date: string): string {
  const elapsedDayCount = countDaysBetween(note.date, date)
  if (elapsedDayCount === 0) return t`Earlier today you wrote`
  if (elapsedDayCount === 1) return note.dayId ? t`Last night you wrote` : t`Yesterday you wrote`
  const noteDate = formatDayAndMonth(note.date)
  return t`On ${noteDate} you wrote`
}

/** Returns the text of the reminder that fires on the effective date `date`. */
export function composeReminderText(quote: ReminderQuote | null, date: string): ReminderText {
  if (quote === null)
    return { title: t`A few minutes for you`, body: t`Today is ready when you are.` }
  if (quote.source === 'mentor') {
    const mentorName = getMentor(quote.mentorId).displayName
    return { title: t`${mentorName} (AI) asks`, body: quote.question }
  }
  const excerpt = truncateText(collapseWhitespace(quote.note.text), MAX_QUOTE_GRAPHEMES)
  return { title: getNoteTitle(quote.note, date), body: t`“${excerpt}”` }
}
