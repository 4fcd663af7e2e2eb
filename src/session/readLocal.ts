import { type Connection, createRecordSet } from '@/data'
import type { Moment } from '@domain/calendar'
import type { RecordSet } from '@domain/records'
import { getCurrentDate } from '@domain/today'
import { getMoment, type Session } from './Session'

export interface LocalReader {
  connection: Connection
  records: RecordSet
  moment: Moment
  /** The user's effective date at `moment`. */
  date: string
}

export async function createLocalReader(
  connection: Connection,
  moment: Moment,
): Promise<LocalReader> {
  const records = createRecordSet(connection)
  await records.preload(['user', 'progress'])
  return { connection, records, moment, date: await getCurrentDate(records, moment) }
}

/** Runs `read` on a consistent view of the device's database. */
export function readLocal<Result>(
  session: Session,
  read: (reader: LocalReader) => Promise<Result>,
): Promise<Result> {
  return session.database.read(async (connection) =>
    read(await createLocalReader(connection, getMoment(session))),
  )
}
