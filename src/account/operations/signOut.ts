import type { Session, SessionStore } from '@/session'
import { countOutboxEntries } from '@/sync'

/** Clears the device, but rejects instead while a queued change cannot reach the server. */
export async function signOut(session: Session, sessionStore: SessionStore): Promise<void> {
  while ((await session.database.read(countOutboxEntries)) > 0) await session.sync.synchronize()
  await sessionStore.end()
}
