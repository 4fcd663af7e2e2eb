import type { Stat } from './stats'

export interface Note {
  type: 'note'
  id: string
  /** Exactly one of `taskId`, `practiceId` and `dayId` is set. */
  taskId: string | null
  practiceId: string | null
  dayId: string | null
  text: string
  /** The effective date on which the note was first saved. */
  date: string
  createdAt: string
  updatedAt: string
  /** The id of the command that wrote `text`. */
  version: string
  /** Set by `detectCrisisLanguage` or the model's crisis flag. Such text is never quoted. */
  isCrisis: boolean
  /** The user's `aiSettingVersion` at saving; null when the text must never reach a model. */
  aiSettingVersion: number | null
  replyStatus: 'pending' | 'replied' | 'none'
}

/** Names the copy that holds a note version after an edit conflict. */
export interface NoteRedirect {
  type: 'noteRedirect'
  id: string
  noteId: string
}

export interface MentorMessage {
  type: 'message'
  id: string
  mentorId: string
  noteId: string | null
  role: 'user' | 'mentor'
  kind: 'reply' | 'chat' | 'sealQuestion' | 'morning'
  text: string
  createdAt: string
  /** True on a user's chat message that gets the fixed support message instead of a reply. */
  isCrisis: boolean
  isReported: boolean
}

/** Allowances used on one local date. Only the server writes it. */
export interface Usage {
  type: 'usage'
  id: string
  date: string
  chatCount: number
  replyCount: number
  questionnaireCount: number
  planCount: number
}

export interface Practice {
  type: 'practice'
  id: string
  sourceTaskId: string
  title: string
  why: string
  stat: Stat
  createdAt: string
  removedAt: string | null
  /** The latest check-off dates, oldest first. Awards hold the whole history. */
  checkOffs: string[]
  checkOffCount: number
}

export interface Manifest {
  type: 'manifest'
  id: 'manifest'
  practiceIds: string[]
}
