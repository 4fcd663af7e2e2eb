import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { recordsTable } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getSearchCondition } from './noteFilters'

export async function countSearchResults(
  { connection }: LocalReader,
  searchQuery: string,
): Promise<number> {
  return connection.$count(recordsTable, getSearchCondition(searchQuery))
}

export function searchResultCountQuery(
  session: Session,
  searchQuery: string,
): UseQueryOptions<number> {
  return queryOptions<number>({
    queryKey: ['journal', 'searchResultCount', searchQuery],
    queryFn: () => readLocal(session, (reader) => countSearchResults(reader, searchQuery)),
    meta: { recordTypes: ['note'] },
  })
}
