import { createContext, use } from 'react'
import type { SessionStore } from './createSessionStore'
import type { Session } from './Session'

export const SessionStoreContext = createContext<SessionStore | null>(null)

export const SessionContext = createContext<Session | null>(null)

export function useSessionStore(): SessionStore {
  const sessionStore = use(SessionStoreContext)
  if (!sessionStore) throw new Error('useSessionStore was called outside SessionStoreContext')
  return sessionStore
}

export function useSession(): Session {
  const session = use(SessionContext)
  if (!session) throw new Error('useSession was called outside SessionContext')
  return session
}
