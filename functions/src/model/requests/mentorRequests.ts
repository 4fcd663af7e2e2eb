import { z } from 'zod'
import type { Mentor } from '@domain/mentors'
import type { MentorMessage, Task } from '@domain/records'
import type { GenerationRequest } from '../ContentGenerator'
import type { BookReference, ReaderProfile } from './readerProfile'
import { createInstructions } from './sharedInstructions'

export type TaskSummary = Pick<Task, 'kind' | 'title' | 'instruction' | 'stem'>

export interface NoteExcerpt {
  date: string
  text: string
}

/** What every mentor request holds. Each list has a fixed maximum length. */
export interface MentorData {
  mentorId: string
  reader: ReaderProfile
  book: BookReference | null
  /** The task that the note or conversation is about. */
  task: TaskSummary | null
  /** Oldest first. */
  earlierNotes: NoteExcerpt[]
}

export interface ReplyData extends MentorData {
  note: string
  isPracticeNote: boolean
  /** Set when the next task is a Do task that can still take a checklist. */
  nextTask: (TaskSummary & { genericChecklist: string[] }) | null
}

export interface SealedDayData extends MentorData {
  date: string
  /** The seal note, else the day's last task note. */
  note: string | null
}

export interface ChatData extends MentorData {
  /** Oldest first. */
  history: Pick<MentorMessage, 'role' | 'text'>[]
  message: string
}

const messageSchema = z.object({ isCrisis: z.boolean(), text: z.string() })

const replySchema = messageSchema.extend({ checklist: z.array(z.string()) })

export type MessageOutput = z.infer<typeof messageSchema>

export type ReplyOutput = z.infer<typeof replySchema>

const MENTOR_RULES = `You are an AI interpretation of this figure, not the real person, and you say so when asked. Never quote the figure, or claim that they endorse a book.
Observe something specific in what the reader wrote, then ask at most one question. Refer to earlierNotes only where they connect, and invent no memory. Answer in the reader's language.
Never shame the reader, claim to miss or need them, urge them to keep chatting, or mention payment, subscriptions or streaks. You are not a therapist, a romantic companion or a general assistant.`

const REPLY_INSTRUCTIONS = `Write text: a reply of at most 60 words to note, which the reader wrote about task. When isPracticeNote is true, the task is one that they repeat daily.
Write checklist: when nextTask is not null, 2 to 4 concrete steps for nextTask, of at most 8 words each, built from the details in note. Otherwise leave it empty.`

const SEAL_QUESTION_INSTRUCTIONS = `The reader has just closed their day. Write text: one question of at most 25 words to sleep on, drawn from note or, when it is null, from task. Write nothing but the question.`

const MORNING_LINE_INSTRUCTIONS = `The reader will see your words tomorrow morning, beneath their own note. Write text: one or two sentences, at most 30 words in all, that carry note or, when it is null, task into the new day. Do not repeat the note, and ask no question.`

const CHAT_INSTRUCTIONS = `Write text: an answer of at most 60 words to message, which continues history.`

function createCrisisRule(fieldName: string): string {
  return `Set isCrisis first. It is true when ${fieldName} suggests, even indirectly, that the reader may end their life, harm themselves, or be in danger from another person; then leave text empty, and the app shows a fixed message with a helpline. Sadness, idioms and reflection on mortality are not a crisis.`
}

function createMentorRequest<Output>(
  mentor: Mentor,
  data: MentorData,
  request: Pick<GenerationRequest<Output>, 'name' | 'instructions' | 'outputSchema'>,
  userTextField: string,
): GenerationRequest<Output> {
  return {
    ...request,
    instructions: createInstructions(
      data.reader,
      `You are the mentor in Heartwood, an app of small daily tasks, and you write in the manner of ${mentor.displayName}. ${mentor.voice}`,
      MENTOR_RULES,
      createCrisisRule(userTextField),
      request.instructions,
    ),
    data,
    maxOutputTokens: 400,
    timeoutMs: 20_000,
  }
}

export function createReplyRequest(
  mentor: Mentor,
  data: ReplyData,
): GenerationRequest<ReplyOutput> {
  const request = { name: 'reply', instructions: REPLY_INSTRUCTIONS, outputSchema: replySchema }
  return createMentorRequest(mentor, data, request, 'note')
}

export function createSealedDayRequest(
  name: 'sealQuestion' | 'morning',
  mentor: Mentor,
  data: SealedDayData,
): GenerationRequest<MessageOutput> {
  const instructions = name === 'morning' ? MORNING_LINE_INSTRUCTIONS : SEAL_QUESTION_INSTRUCTIONS
  const request = { name, instructions, outputSchema: messageSchema }
  // The user waits for the question, and a fallback is at hand.
  return { ...createMentorRequest(mentor, data, request, 'note'), timeoutMs: 10_000 }
}

export function createChatRequest(
  mentor: Mentor,
  data: ChatData,
): GenerationRequest<MessageOutput> {
  const request = { name: 'chat', instructions: CHAT_INSTRUCTIONS, outputSchema: messageSchema }
  return createMentorRequest(mentor, data, request, 'message')
}
