import type { CallableRequest } from '@domain/api'
import { AppError } from '@domain/errors'
import type { HandlerContext } from '../callables/Handler'
import { commitRecords, getAccountPath } from '../store'

/** A report names the message and holds no text, so deleting a note still removes every copy. */
export async function reportMentorMessage(
  { clock, store, userId }: HandlerContext,
  { messageId, reason }: CallableRequest<'reportMentorMessage'>,
): Promise<null> {
  await commitRecords(store, userId, async (records, transaction) => {
    const message = await records.get('message', messageId)
    if (message.role !== 'mentor') {
      throw new AppError('invalid-input', 'messageId does not name a mentor message')
    }
    if (message.isReported) return

    records.put({ ...message, isReported: true })
    transaction.set(`${getAccountPath(userId)}/reports/${messageId}`, {
      messageId,
      mentorId: message.mentorId,
      reason,
      reportedAt: clock.now().toISOString(),
    })
  })
  return null
}
