import { create } from 'zustand'
import type { Session } from '@/session'

/** The session whose user put off `AccountProblemSheet`. It shows again at the next launch. */
export const useProblemSheetStore = create<{ dismissedSession: Session | null }>(() => ({
  dismissedSession: null,
}))

export function setDismissedSession(dismissedSession: Session | null): void {
  useProblemSheetStore.setState({ dismissedSession })
}
