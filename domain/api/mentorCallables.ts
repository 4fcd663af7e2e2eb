import { z } from 'zod'
import { timeZoneSchema } from '../calendar'
import { recordIdSchema, type StatPoints } from '../records'
import { CHAT_MESSAGE_LIMIT, createTextSchema } from '../text'

export const mentorReplySchema = z.object({ noteId: recordIdSchema, timeZone: timeZoneSchema })

export const sealedDaySchema = z.object({ dayId: recordIdSchema })

export const mentorChatSchema = z.object({
  /** Chosen by the app and kept across retries, so that a message is answered once. */
  messageId: z.string().uuid(),
  mentorId: recordIdSchema,
  text: createTextSchema(CHAT_MESSAGE_LIMIT, 1),
  /** The reply or seal question that the message answers. */
  inReplyToId: recordIdSchema.nullish(),
  timeZone: timeZoneSchema,
})

/** The record id of the user's message. `messageId` is that of the `mentorChat` request. */
export const getChatMessageId = (messageId: string): string => `message:chat:${messageId}`

export const getChatAnswerId = (messageId: string): string => `message:chatAnswer:${messageId}`

export const reportMentorMessageSchema = z.object({
  messageId: recordIdSchema,
  reason: z.enum(['harmful', 'advice', 'inaccurate', 'other']),
})

export interface MentorCallables {
  mentorReply: { request: z.infer<typeof mentorReplySchema>; response: null }
  sealDay: {
    request: z.infer<typeof sealedDaySchema>
    /** `question` is null with AI replies off, and while another call is writing it. */
    response: { points: StatPoints; question: string | null }
  }
  morningLine: { request: z.infer<typeof sealedDaySchema>; response: null }
  mentorChat: { request: z.infer<typeof mentorChatSchema>; response: null }
  reportMentorMessage: { request: z.infer<typeof reportMentorMessageSchema>; response: null }
}
