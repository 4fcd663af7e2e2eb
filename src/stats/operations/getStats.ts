import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getStreakSummary, type StreakSummary } from '@/streak'
import { getProgress, type Progress } from '@domain/records'

export interface Stats {
  progress: Progress
  streak: StreakSummary
}

export async function getStats(reader: LocalReader): Promise<Stats> {
  return { progress: await getProgress(reader.records), streak: await getStreakSummary(reader) }
}

export function statsQuery(session: Session): UseQueryOptions<Stats> {
  return queryOptions<Stats>({ queryKey: ['stats'], queryFn: () => readLocal(session, getStats) })
}
