import type { Note, User } from '../records'

/** Crisis text is never shown back to the user or sent to a model. */
export function isQuotable(note: Note | null): note is Note {
  return note !== null && !note.isCrisis
}

/** Switching AI replies off cancels a pending reply, even if they are switched on again. */
export function isReplyPending(note: Note, user: User): boolean {
  return (
    note.replyStatus === 'pending' &&
    user.aiRepliesEnabled &&
    note.aiSettingVersion === user.aiSettingVersion
  )
}
