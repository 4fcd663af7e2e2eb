import { getNoteReply, type NoteReply } from '@/notes'
import type { Book } from '@domain/books'
import {
  type Chapter,
  getChapterId,
  getDateOfDayId,
  getPlanId,
  getReplyId,
  getSealQuestionId,
  getUser,
  type Note,
  parseTaskId,
  type RecordSet,
  type Task,
} from '@domain/records'

/** A note with what it is about. A field is null when it does not apply or has not synced yet. */
export interface JournalEntry {
  note: Note
  reply: NoteReply
  /** The title of the task or practice. */
  title: string | null
  taskKind: Task['kind'] | null
  chapter: Pick<Chapter, 'order' | 'title'> | null
  book: Book | null
}

/** The mentor answers a seal note with the seal question. */
export function getReplyMessageId(note: Note): string {
  return note.dayId ? getSealQuestionId(getDateOfDayId(note.dayId)) : getReplyId(note.id)
}

function getBookRecordIds(note: Note): { planId: string | null; chapterId: string | null } {
  const task = note.taskId === null ? null : parseTaskId(note.taskId)
  return {
    planId: task && getPlanId(task.bookId),
    chapterId: task && getChapterId(task.bookId, task.chapterOrder),
  }
}

async function getReply(records: RecordSet, note: Note): Promise<NoteReply> {
  if (note.dayId && !note.isCrisis && (await getUser(records)).aiRepliesEnabled) {
    const message = await records.find('message', getReplyMessageId(note))
    return message ? { status: 'replied', message } : { status: 'none' }
  }
  return getNoteReply(records, note)
}

async function getJournalEntry(records: RecordSet, note: Note): Promise<JournalEntry> {
  const { planId, chapterId } = getBookRecordIds(note)
  const task = await records.find('task', note.taskId)
  const practice = await records.find('practice', note.practiceId)
  const chapter = await records.find('chapter', chapterId)
  const plan = await records.find('plan', planId)
  return {
    note,
    reply: await getReply(records, note),
    title: task?.title ?? practice?.title ?? null,
    taskKind: task?.kind ?? null,
    chapter: chapter && { order: chapter.order, title: chapter.title },
    book: plan?.book ?? null,
  }
}

/** Loads the related records of all `notes` in one query. */
export async function getJournalEntries(
  records: RecordSet,
  notes: Note[],
): Promise<JournalEntry[]> {
  const relatedIds = notes.flatMap((note) => {
    const { planId, chapterId } = getBookRecordIds(note)
    return [note.taskId, note.practiceId, planId, chapterId, getReplyMessageId(note)]
  })
  await records.preload(relatedIds.filter((id) => id !== null))
  return Promise.all(notes.map((note) => getJournalEntry(records, note)))
}
