import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { getLocalValue, getNewNoteDraftKey } from '@/data'
import { formatRelativeDay, formatTime } from '@/intl'
import { getNoteReply, type NoteReply } from '@/notes'
import { type LocalReader, readLocal, type Session } from '@/session'
import { getLocalDate } from '@domain/calendar'
import { type Checklist, getChecklist, getTaskState } from '@domain/plans'
import type { Note, StatPoints, Task } from '@domain/records'
import { getAgenda } from '@domain/today'
import { getEarnedPoints } from './getEarnedPoints'

export interface TaskNote {
  note: Note
  reply: NoteReply
  /** The time of writing, or its day when that is not today. */
  timeLabel: string
}

/** Holds no checklist, so that ticking an item does not change it. */
export interface TaskDetail {
  task: Omit<Task, 'checklist' | 'isRecallItemChecked' | 'isChecklistStarted' | 'mentorChecklist'>
  bookTitle: string
  chapterOrder: number
  earnedPoints: StatPoints
  taskNote: TaskNote | null
  /** True when the task is done and text for it was typed but not saved. */
  hasUnsavedNote: boolean
  nextTaskId: string | null
  /** True on the date on which the book was finished. */
  isBookFinished: boolean
}

async function findTaskNote(
  { records, moment }: LocalReader,
  noteId: string | null,
): Promise<TaskNote | null> {
  const note = await records.find('note', noteId)
  if (!note) return null
  const createdAt = new Date(note.createdAt)
  const noteDate = getLocalDate(createdAt, moment.timeZone)
  const today = getLocalDate(moment.timestamp, moment.timeZone)
  return {
    note,
    reply: await getNoteReply(records, note),
    timeLabel:
      noteDate === today
        ? formatTime(createdAt, moment.timeZone)
        : formatRelativeDay(noteDate, today),
  }
}

/** Returns null for a task that is unknown, unreleased, or unfinished on a sealed day. */
export async function getTaskDetail(
  reader: LocalReader,
  taskId: string,
): Promise<TaskDetail | null> {
  const { connection, records, date } = reader
  const storedTask = await records.find('task', taskId)
  if (!storedTask || getTaskState(storedTask, date) === 'hidden') return null
  const agenda = await getAgenda(records, date)
  if (agenda.day.sealed && !storedTask.doneAt) return null

  const { checklist, isRecallItemChecked, isChecklistStarted, mentorChecklist, ...task } =
    storedTask
  const plan = await records.get('plan', task.planId)
  const chapter = await records.get('chapter', task.chapterId)
  const draft = await getLocalValue<string>(
    connection,
    getNewNoteDraftKey({ type: 'task', id: taskId }),
  )
  return {
    task,
    bookTitle: plan.book.title,
    chapterOrder: chapter.order,
    earnedPoints: await getEarnedPoints(records, storedTask),
    taskNote: await findTaskNote(reader, task.noteId),
    hasUnsavedNote: task.doneAt !== null && Boolean(draft?.trim()),
    nextTaskId: agenda.openTasks.find((openTask) => openTask.id !== taskId)?.id ?? null,
    isBookFinished: plan.finishedOn === date,
  }
}

export function taskDetailQuery(
  session: Session,
  taskId: string,
): UseQueryOptions<TaskDetail | null> {
  return queryOptions<TaskDetail | null>({
    queryKey: ['taskDetail', taskId],
    queryFn: () => readLocal(session, (reader) => getTaskDetail(reader, taskId)),
  })
}

export function checklistQuery(session: Session, taskId: string): UseQueryOptions<Checklist> {
  return queryOptions<Checklist>({
    queryKey: ['checklist', taskId],
    queryFn: () =>
      readLocal(session, async ({ records }) =>
        getChecklist(records, await records.get('task', taskId)),
      ),
  })
}
