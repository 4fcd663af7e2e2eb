import { t } from '@lingui/core/macro'
import { formatDateWithYear } from '@/intl'
import { getMentor } from '@domain/mentors'
import type { MentorMessage } from '@domain/records'
import { collapseWhitespace } from '@domain/text'
import { escapeMarkdown } from './escapeMarkdown'
import type { JournalEntry } from './getJournalEntries'

export interface ExportedEntry extends JournalEntry {
  /** The stored reply, which `reply` leaves out while AI replies are off. */
  message: MentorMessage | null
}

function formatHeading(level: number, text: string): string {
  return `${'#'.repeat(level)} ${escapeMarkdown(collapseWhitespace(text))}`
}

function formatReply(message: MentorMessage): string {
  const { displayName } = getMentor(message.mentorId)
  const byline = t`${displayName}, an AI interpretation`
  const lines = [`**${escapeMarkdown(byline)}**`, '', ...escapeMarkdown(message.text).split('\n')]
  return lines.map((line) => (line ? `> ${line}` : '>')).join('\n')
}

function getGroupTitle({ note, book, title }: ExportedEntry): string {
  if (note.dayId) return t`Seal notes`
  if (note.practiceId) return title ? t`Practice: ${title}` : t`Practice`
  return book?.title ?? t`Other notes`
}

/** Returns the blocks of `entry`, after the headings in which it differs from `previousEntry`. */
function formatEntry(entry: ExportedEntry, previousEntry: ExportedEntry | undefined): string[] {
  const { note, title, chapter, message } = entry
  const blocks = previousEntry ? [] : [formatHeading(2, getGroupTitle(entry))]
  if (chapter && chapter.order !== previousEntry?.chapter?.order) {
    const { order, title: chapterTitle } = chapter
    blocks.push(formatHeading(3, t`Chapter ${order}: ${chapterTitle}`))
  }
  const date = formatDateWithYear(note.date)
  blocks.push(
    chapter && title ? formatHeading(4, `${title} · ${date}`) : formatHeading(3, date),
    escapeMarkdown(note.text),
  )
  return message ? [...blocks, formatReply(message)] : blocks
}

/** Formats one book, one practice or the seal notes. `entries` is oldest first. */
export function formatGroupMarkdown(entries: ExportedEntry[]): string {
  return entries.flatMap((entry, index) => formatEntry(entry, entries[index - 1])).join('\n\n')
}

/** `groups` holds the results of `formatGroupMarkdown`. */
export function formatJournalMarkdown(groups: string[], exportDate: string): string {
  const date = formatDateWithYear(exportDate)
  const header = [formatHeading(1, t`Heartwood Journal`), escapeMarkdown(t`Exported on ${date}`)]
  return `${[...header, ...groups].join('\n\n')}\n`
}
