import { getChatAllowance } from '@domain/access'
import { type CallableRequest, getChatAnswerId, getChatMessageId } from '@domain/api'
import type { Moment } from '@domain/calendar'
import { AppError } from '@domain/errors'
import { getMentor } from '@domain/mentors'
import { getProgress, getUser, type MentorMessage, type RecordSet } from '@domain/records'
import { detectCrisisLanguage } from '@domain/safety'
import type { HandlerContext } from '../callables/Handler'
import { createChatRequest } from '../model'
import {
  assertNotReserved,
  cancelOnFailure,
  commitReserved,
  commitWithLedger,
  type Reservation,
  type ReservationLedger,
} from '../reservations'
import { appendEntries, getNextMessageTime, readThread, writeThread } from './chatThread'
import { generateMessage } from './generateMessage'
import { loadChatContext } from './loadChatContext'
import { createMessage } from './mentorRecords'

type Request = CallableRequest<'mentorChat'>

function createUserMessage(request: Request, isCrisis: boolean, createdAt: Date): MentorMessage {
  const { messageId, mentorId, text } = request
  const id = getChatMessageId(messageId)
  return createMessage({ id, mentorId, role: 'user', kind: 'chat', text, isCrisis }, createdAt)
}

async function reserveChat(
  records: RecordSet,
  ledger: ReservationLedger,
  recordId: string,
  moment: Moment,
): Promise<Reservation> {
  assertNotReserved(ledger, recordId, moment.timestamp)
  const { needsTask, limit } = await getChatAllowance(records, moment)
  if (needsTask) throw new AppError('chat-needs-task', 'Free chat requires a task done today')
  const reservation = await ledger.reserveWithinLimit(recordId, moment, 'chatCount', limit)
  if (!reservation) throw new AppError('chat-limit', `chatCount has reached ${limit}`)
  return reservation
}

/** Stores the message with its answer, or a crisis message alone. A failure stores nothing. */
export async function mentorChat(context: HandlerContext, request: Request): Promise<null> {
  const { clock, contentGenerator, userId } = context
  const { mentorId, timeZone } = request
  const userMessageId = getChatMessageId(request.messageId)

  const generation = await commitWithLedger(context, async (records, ledger, transaction) => {
    await records.preload([userMessageId, 'user', 'progress'])
    if (await records.find('message', userMessageId)) return null
    if (!(await getProgress(records)).unlockedMentorIds.includes(mentorId)) {
      throw new AppError('mentor-locked', 'mentorId is not in unlockedMentorIds')
    }
    const timestamp = clock.now()
    const thread = await readThread(transaction, userId, mentorId)
    if (detectCrisisLanguage(request.text)) {
      ledger.cancel(userMessageId)
      records.put(createUserMessage(request, true, getNextMessageTime(thread, timestamp)))
      return null
    }

    const { aiRepliesEnabled, aiSettingVersion } = await getUser(records)
    if (!aiRepliesEnabled) throw new AppError('ai-replies-off', 'aiRepliesEnabled is false')
    return {
      aiSettingVersion,
      reservation: await reserveChat(records, ledger, userMessageId, { timestamp, timeZone }),
      ...(await loadChatContext(records, thread, request)),
    }
  })
  if (!generation) return null

  const { aiSettingVersion, reservation, data, openingEntries, noteIds } = generation
  await cancelOnFailure(context, reservation, async () => {
    const output = await generateMessage(
      contentGenerator,
      createChatRequest(getMentor(mentorId), data),
    )

    await commitReserved(context, reservation, async (records, ledger, transaction) => {
      const thread = await readThread(transaction, userId, mentorId)
      const sentAt = getNextMessageTime(thread, clock.now())
      records.put(createUserMessage(request, output.isCrisis, sentAt))
      if (output.isCrisis) return
      if ((await getUser(records)).aiSettingVersion !== aiSettingVersion) {
        throw new AppError('ai-replies-off', 'aiSettingVersion changed during the model call')
      }

      const answer = createMessage(
        { id: getChatAnswerId(request.messageId), mentorId, kind: 'chat', text: output.text },
        new Date(sentAt.getTime() + 1),
      )
      records.put(answer)
      await ledger.useAllowance(reservation, clock.now())
      writeThread(transaction, userId, mentorId, {
        entries: appendEntries(thread.entries, [
          ...openingEntries,
          { messageId: userMessageId, noteIds: [] },
          { messageId: answer.id, noteIds },
        ]),
        lastCreatedAt: answer.createdAt,
      })
    })
  })
  return null
}
