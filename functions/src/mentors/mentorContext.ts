import {
  getProgress,
  getQuestionnaireId,
  getUser,
  type Note,
  parseTaskId,
  type RecordSet,
  type Task,
} from '@domain/records'
import { detectCrisisLanguage } from '@domain/safety'
import { truncateText } from '@domain/text'
import { createReaderProfile, type MentorData, type TaskSummary, toBookReference } from '../model'

const MAX_EARLIER_NOTE_COUNT = 3
const MAX_EXCERPT_GRAPHEMES = 400

/** The one check on whether a note's text may reach a model. */
export function canSendNote(note: Note | null): note is Note {
  return (
    note !== null &&
    note.aiSettingVersion !== null &&
    !note.isCrisis &&
    !detectCrisisLanguage(note.text)
  )
}

export async function findSendableNotes(records: RecordSet, noteIds: string[]): Promise<Note[]> {
  return (await records.findMany('note', noteIds)).filter(canSendNote)
}

export async function canSendAllNotes(records: RecordSet, noteIds: string[]): Promise<boolean> {
  return (await findSendableNotes(records, noteIds)).length === noteIds.length
}

/** Returns the note's task, or the source task of its practice. */
export async function findNoteTask(records: RecordSet, note: Note | null): Promise<Task | null> {
  const practice = await records.find('practice', note?.practiceId ?? null)
  return records.find('task', practice?.sourceTaskId ?? note?.taskId ?? null)
}

/** Returns the related notes and then the latest ones, up to a fixed count, oldest first. */
export async function findEarlierNotes(
  records: RecordSet,
  relatedNoteIds: (string | null)[],
  excludedNoteId: string | null,
): Promise<Note[]> {
  const { recentNoteIds } = await getProgress(records)
  const noteIds = [...new Set([...relatedNoteIds, ...[...recentNoteIds].reverse()])]
    .filter((id): id is string => id !== null && id !== excludedNoteId)
    .slice(0, MAX_EARLIER_NOTE_COUNT)
  const notes = await findSendableNotes(records, noteIds)
  return notes.reverse().sort((a, b) => a.createdAt.localeCompare(b.createdAt))
}

export function toTaskSummary({ kind, title, instruction, stem }: Task): TaskSummary {
  return { kind, title, instruction, stem }
}

/** The answers are those of the book that `task` belongs to. */
export async function createMentorData(
  records: RecordSet,
  mentorId: string,
  task: Task | null,
  earlierNotes: Note[],
): Promise<MentorData> {
  const bookId = task && parseTaskId(task.id)?.bookId
  const questionnaire = bookId
    ? await records.find('questionnaire', getQuestionnaireId(bookId))
    : null
  return {
    mentorId,
    reader: createReaderProfile(await getUser(records), questionnaire),
    book: questionnaire && toBookReference(questionnaire.book),
    task: task && toTaskSummary(task),
    earlierNotes: earlierNotes.map(({ date, text }) => ({
      date,
      text: truncateText(text, MAX_EXCERPT_GRAPHEMES),
    })),
  }
}
