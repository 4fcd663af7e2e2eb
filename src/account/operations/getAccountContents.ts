import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { count, eq } from 'drizzle-orm'
import { type Connection, recordsTable } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { RecordType } from '@domain/records'

export interface AccountContents {
  noteCount: number
  bookCount: number
}

async function countRecords(connection: Connection, type: RecordType): Promise<number> {
  const [row] = await connection
    .select({ recordCount: count() })
    .from(recordsTable)
    .where(eq(recordsTable.type, type))
  return row?.recordCount ?? 0
}

export async function getAccountContents({ connection }: LocalReader): Promise<AccountContents> {
  return {
    noteCount: await countRecords(connection, 'note'),
    bookCount: await countRecords(connection, 'plan'),
  }
}

export function accountContentsQuery(session: Session): UseQueryOptions<AccountContents> {
  return queryOptions<AccountContents>({
    queryKey: ['accountContents'],
    queryFn: () => readLocal(session, getAccountContents),
    meta: { recordTypes: ['note', 'plan'] },
  })
}
