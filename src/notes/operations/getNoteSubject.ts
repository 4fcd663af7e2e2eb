import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { formatLongDate } from '@/intl'
import { readLocal, type Session } from '@/session'
import type { NoteTarget } from '@domain/notes'
import { getDateOfDayId, type RecordSet } from '@domain/records'

/** Returns the task's or practice's title, or the day's date. */
async function getNoteSubject(records: RecordSet, { type, id }: NoteTarget): Promise<string> {
  if (type === 'day') return formatLongDate(getDateOfDayId(id))
  return (await records.find(type, id))?.title ?? ''
}

export function noteSubjectQuery(session: Session, target: NoteTarget): UseQueryOptions<string> {
  return queryOptions<string>({
    queryKey: ['noteSubject', target],
    queryFn: () => readLocal(session, ({ records }) => getNoteSubject(records, target)),
  })
}
