import {
  type MentorCallables,
  mentorChatSchema,
  mentorReplySchema,
  reportMentorMessageSchema,
  sealedDaySchema,
} from '@domain/api'
import type { Handlers } from '../callables/Handler'
import { mentorChat } from './mentorChat'
import { mentorReply } from './mentorReply'
import { reportMentorMessage } from './reportMentorMessage'
import { morningLine, sealDay } from './sealedDayMessages'

export const mentorHandlers: Handlers<keyof MentorCallables> = {
  mentorReply: { schema: mentorReplySchema, timeoutSeconds: 60, handle: mentorReply },
  sealDay: { schema: sealedDaySchema, timeoutSeconds: 60, handle: sealDay },
  morningLine: { schema: sealedDaySchema, timeoutSeconds: 60, handle: morningLine },
  mentorChat: { schema: mentorChatSchema, timeoutSeconds: 60, handle: mentorChat },
  reportMentorMessage: {
    schema: reportMentorMessageSchema,
    timeoutSeconds: 60,
    handle: reportMentorMessage,
  },
}
