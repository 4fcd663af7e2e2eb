import type { QueryClient } from '@tanstack/react-query'
import type { Database } from '@/data'
import type { Services } from '@/services'
import type { SyncEngine } from '@/sync'
import type { Moment } from '@domain/calendar'

/** One account, open on this device. Every operation takes it as its first argument. */
export interface Session {
  userId: string
  services: Services
  database: Database
  queryClient: QueryClient
  sync: SyncEngine
}

export function getMoment({ services: { clock } }: Pick<Session, 'services'>): Moment {
  return { timestamp: clock.now(), timeZone: clock.getTimeZone() }
}
