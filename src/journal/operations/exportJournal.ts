import { min } from 'drizzle-orm'
import { listChildRecords, type RecordPage, recordsTable } from '@/data'
import { getMoment, type LocalReader, readLocal, type Session } from '@/session'
import { getLocalDate } from '@domain/calendar'
import {
  type ExportedEntry,
  formatGroupMarkdown,
  formatJournalMarkdown,
} from './formatJournalMarkdown'
import { getJournalEntries, getReplyMessageId } from './getJournalEntries'
import { IS_ON_TIMELINE } from './noteFilters'

const EXPORT_PAGE_SIZE = 100

/** Returns the `parentId` of every note, in the order of each parent's first note. */
async function listParentIds({ connection }: LocalReader): Promise<string[]> {
  const rows = await connection
    .select({ parentId: recordsTable.parentId })
    .from(recordsTable)
    .where(IS_ON_TIMELINE)
    .groupBy(recordsTable.parentId)
    .orderBy(min(recordsTable.timelineKey))
  return rows.flatMap((row) => row.parentId ?? [])
}

async function readExportPage(
  { connection, records }: LocalReader,
  parentId: string,
  cursor: string | null,
): Promise<RecordPage<ExportedEntry>> {
  const { items: notes, nextCursor } = await listChildRecords(connection, {
    type: 'note',
    parentId,
    cursor,
    limit: EXPORT_PAGE_SIZE,
  })
  const items: ExportedEntry[] = []
  for (const entry of await getJournalEntries(records, notes)) {
    items.push({ ...entry, message: await records.find('message', getReplyMessageId(entry.note)) })
  }
  return { items, nextCursor }
}

/** Each page is its own read, so other work can use the database between them. */
async function readGroup(session: Session, parentId: string): Promise<ExportedEntry[]> {
  const entries: ExportedEntry[] = []
  let cursor: string | null = null
  do {
    const page: RecordPage<ExportedEntry> = await readLocal(session, (reader) =>
      readExportPage(reader, parentId, cursor),
    )
    entries.push(...page.items)
    cursor = page.nextCursor
  } while (cursor !== null)
  return entries.reverse()
}

/** Shares every note and reply on this device as one Markdown file. */
export async function exportJournal(session: Session): Promise<void> {
  const groups: string[] = []
  for (const parentId of await readLocal(session, listParentIds)) {
    groups.push(formatGroupMarkdown(await readGroup(session, parentId)))
  }
  const { timestamp, timeZone } = getMoment(session)
  const date = getLocalDate(timestamp, timeZone)
  await session.services.sharing.shareMarkdown(
    `heartwood-journal-${date}.md`,
    formatJournalMarkdown(groups, date),
  )
}
