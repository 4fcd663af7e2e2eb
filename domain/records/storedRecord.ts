import type { Award, Day, Progress, Streak, User } from './accountRecords'
import type { Manifest, MentorMessage, Note, NoteRedirect, Practice, Usage } from './journalRecords'
import type { Chapter, Library, Plan, Questionnaire, Task } from './planRecords'

/** Replaces a deleted record, so that the deletion reaches other devices. It holds no text. */
export interface Tombstone {
  type: 'tombstone'
  id: string
}

/** Timestamps are ISO 8601 strings in UTC, and dates are `YYYY-MM-DD`. */
export type StoredRecord =
  | Award
  | Chapter
  | Day
  | Library
  | Manifest
  | MentorMessage
  | Note
  | NoteRedirect
  | Plan
  | Practice
  | Progress
  | Questionnaire
  | Streak
  | Task
  | Tombstone
  | Usage
  | User

export type RecordType = StoredRecord['type']

export type RecordOfType<Type extends RecordType> = Extract<StoredRecord, { type: Type }>
