import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getManifest } from '@domain/records'
import { getPracticeSummary, type PracticeSummary } from './getPracticeSummary'

/** Returns the practices in Manifest, in the order in which they were kept. */
export async function listPractices(reader: LocalReader): Promise<PracticeSummary[]> {
  const { practiceIds } = await getManifest(reader.records)
  const practices = await reader.records.findMany('practice', practiceIds)
  return practices.map((practice) => getPracticeSummary(reader, practice))
}

export function practicesQuery(session: Session): UseQueryOptions<PracticeSummary[]> {
  return queryOptions<PracticeSummary[]>({
    queryKey: ['practices'],
    queryFn: () => readLocal(session, listPractices),
  })
}
