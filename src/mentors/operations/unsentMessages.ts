import {
  type Connection,
  createRecordSet,
  getLocalValue,
  listChildRecords,
  removeLocalValue,
  setLocalValue,
} from '@/data'
import { getMoment, type Session } from '@/session'
import { getChatMessageId } from '@domain/api'
import { detectCrisisLanguage } from '@domain/safety'

/** A chat message that is on this device only, until the server has stored it. */
export interface UnsentMessage {
  /** Every retry sends the same id, so that the message is answered once. */
  messageId: string
  mentorId: string
  text: string
  inReplyToId: string | null
  isCrisis: boolean
  createdAt: string
}

export const getChatDraftKey = (mentorId: string): string => `draft:chat:${mentorId}`

const getUnsentMessagesKey = (mentorId: string): string => `draft:unsentMessages:${mentorId}`

/** Omits a message that the server stored although its response was lost. */
export async function listUnsentMessages(
  connection: Connection,
  mentorId: string,
): Promise<UnsentMessage[]> {
  const messages =
    (await getLocalValue<UnsentMessage[]>(connection, getUnsentMessagesKey(mentorId))) ?? []
  const storedMessages = await createRecordSet(connection).findMany(
    'message',
    messages.map(({ messageId }) => getChatMessageId(messageId)),
  )
  const storedIds = new Set(storedMessages.map(({ id }) => id))
  return messages.filter(({ messageId }) => !storedIds.has(getChatMessageId(messageId)))
}

export async function addUnsentMessage(
  connection: Connection,
  message: UnsentMessage,
): Promise<void> {
  const messages = await listUnsentMessages(connection, message.mentorId)
  await setLocalValue(connection, getUnsentMessagesKey(message.mentorId), [...messages, message])
}

export async function removeUnsentMessage(
  connection: Connection,
  { mentorId, messageId }: UnsentMessage,
): Promise<void> {
  const messages = await listUnsentMessages(connection, mentorId)
  await setLocalValue(
    connection,
    getUnsentMessagesKey(mentorId),
    messages.filter((message) => message.messageId !== messageId),
  )
}

/** Turns the draft into an unsent message in one transaction, so the text is always in one of them. */
export function submitChatDraft(
  session: Session,
  { mentorId, text, inReplyToId }: Pick<UnsentMessage, 'mentorId' | 'text' | 'inReplyToId'>,
): Promise<UnsentMessage> {
  return session.database.write(async (connection) => {
    const query = { type: 'message', parentId: mentorId, cursor: null, limit: 1 } as const
    const [latestMessage] = (await listChildRecords(connection, query)).items
    // The message sorts last even when the device's clock is behind the server's.
    const createdAtMs = Math.max(
      getMoment(session).timestamp.getTime(),
      latestMessage ? Date.parse(latestMessage.createdAt) + 1 : 0,
    )
    const message = {
      messageId: session.services.createId(),
      mentorId,
      text: text.trim(),
      inReplyToId,
      isCrisis: detectCrisisLanguage(text),
      createdAt: new Date(createdAtMs).toISOString(),
    }
    await addUnsentMessage(connection, message)
    await removeLocalValue(connection, getChatDraftKey(mentorId))
    return message
  })
}
