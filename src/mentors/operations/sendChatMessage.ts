import { callServer, getMoment, type Session } from '@/session'
import { getThreadQueryKey } from './getThreadPage'
import { addUnsentMessage, removeUnsentMessage, type UnsentMessage } from './unsentMessages'

function refreshThread(session: Session, mentorId: string): Promise<void> {
  return session.queryClient.invalidateQueries({ queryKey: getThreadQueryKey(mentorId) })
}

export async function discardChatMessage(session: Session, message: UnsentMessage): Promise<void> {
  await session.database.write((connection) => removeUnsentMessage(connection, message))
  await refreshThread(session, message.mentorId)
}

export async function restoreChatMessage(session: Session, message: UnsentMessage): Promise<void> {
  await session.database.write((connection) => addUnsentMessage(connection, message))
  await refreshThread(session, message.mentorId)
}

/** Shows `message` in the thread, then sends it. After a failure it stays on the device. */
export async function sendChatMessage(session: Session, message: UnsentMessage): Promise<void> {
  const { messageId, mentorId, text, inReplyToId } = message
  const { timeZone } = getMoment(session)
  await refreshThread(session, mentorId)
  await callServer(session, 'mentorChat', { messageId, mentorId, text, inReplyToId, timeZone })
  await discardChatMessage(session, message)
}
