import type { Moment } from '@domain/calendar'
import { AppError, hasErrorCode } from '@domain/errors'
import { listMentorRequests, type MentorRequest } from './listMentorRequests'
import { countOutboxEntries } from './outbox'
import type { SyncContext } from './SyncContext'

function isRetryable(error: unknown): boolean {
  return (
    !(error instanceof AppError) ||
    hasErrorCode(
      error,
      'offline',
      'timeout',
      'unavailable',
      'unauthenticated',
      'generation-failed',
      'generation-in-progress',
    )
  )
}

const getRequestKey = ({ callable, recordId }: MentorRequest): string => `${callable} ${recordId}`

/**
 * Returns a job that asks for each pending reply, seal question and morning line, and pulls it.
 * One failing request does not hold up the others; the job throws its error at the end.
 */
export function createMentorRequester(
  { database, backend }: SyncContext,
  getMoment: () => Moment,
  synchronize: () => Promise<void>,
): () => Promise<void> {
  const answeredKeys = new Set<string>()

  /** A queued command may delete the note or switch AI replies off, so it must arrive first. */
  function findNextRequest(skippedKeys: Set<string>): Promise<MentorRequest | undefined> {
    return database.read(async (connection) => {
      if ((await countOutboxEntries(connection)) > 0) return undefined
      const requests = await listMentorRequests(connection, getMoment())
      return requests.find((request) => !skippedKeys.has(getRequestKey(request)))
    })
  }

  function sendRequest({ callable, recordId }: MentorRequest): Promise<unknown> {
    return callable === 'mentorReply'
      ? backend.call(callable, { noteId: recordId, timeZone: getMoment().timeZone })
      : backend.call(callable, { dayId: recordId })
  }

  return async function requestMentorContent() {
    const skippedKeys = new Set(answeredKeys)
    const retryableErrors: unknown[] = []
    for (;;) {
      const request = await findNextRequest(skippedKeys)
      if (!request) break
      const key = getRequestKey(request)
      skippedKeys.add(key)
      try {
        await sendRequest(request)
        answeredKeys.add(key)
      } catch (error) {
        if (isRetryable(error)) retryableErrors.push(error)
        else answeredKeys.add(key)
      }
      await synchronize()
    }
    if (retryableErrors.length > 0) throw retryableErrors[0]
  }
}
