import { QueryClient } from '@tanstack/react-query'
import type { RecordType } from '@domain/records'

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /**
       * Limits refreshes to changes of these record types. Without it, a query refreshes after
       * every change and every clock tick, which suits any query that reads a few records by id.
       */
      recordTypes?: RecordType[]
    }
  }
}

/** Queries read SQLite, so they never wait for the network and go stale only by invalidation. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, throwOnError: true },
      mutations: { networkMode: 'always' },
    },
  })
}

/** Resolves when the active queries affected by `changedTypes` hold the new data. */
export async function refreshQueries(
  queryClient: QueryClient,
  changedTypes: RecordType[],
): Promise<void> {
  const types = new Set(changedTypes)
  const predicate = ({ meta }: { meta?: { recordTypes?: RecordType[] } }): boolean =>
    meta?.recordTypes?.some((type) => types.has(type) || types.has('tombstone')) ?? true

  // A screen that opens later must not show one frame of what was true before the change.
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => query.getObserversCount() === 0 && predicate(query),
  })
  await queryClient.invalidateQueries({ predicate })
}
