import { useSuspenseQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import type { SyncStatus } from '@/sync'
import type { User } from '@domain/records'
import { useSession } from './contexts'
import { userQuery } from './userQuery'

/** The user is loaded before a session renders, so this never suspends. */
export function useUser(): User {
  return useSuspenseQuery(userQuery(useSession())).data
}

export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSession().sync.status, select)
}

export function useIsOnline(): boolean {
  return useSyncStatus((status) => status.isOnline)
}
