import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { listPlans } from '@/books'
import { type LocalReader, readLocal, type Session } from '@/session'
import { type Book, getBooksForGoal, GOALS } from '@domain/books'
import { isQuotable } from '@domain/notes'
import { getUser, type Note, type Plan } from '@domain/records'
import { listChapters } from './getPlanOverview'

export interface BookCompletion {
  plan: Plan
  /** The number of dates with a completed task. */
  dayCount: number
  completedTaskCount: number
  noteCount: number
  firstNote: Note | null
  /** Null when the book has fewer than two quotable notes. */
  lastNote: Note | null
  suggestedBook: Book | null
}

/** Returns the catalog book without a plan that best fits the user's goals, then `plan`'s tags. */
async function suggestBook(reader: LocalReader, plan: Plan): Promise<Book | null> {
  const { goals } = await getUser(reader.records)
  const startedBookIds = new Set((await listPlans(reader)).map(({ book }) => book.id))
  const books = [...goals, ...plan.book.goalTags, ...GOALS].flatMap(getBooksForGoal)
  return books.find(({ id }) => !startedBookIds.has(id)) ?? null
}

export async function getBookCompletion(
  reader: LocalReader,
  planId: string,
): Promise<BookCompletion> {
  const { records } = reader
  const plan = await records.get('plan', planId)
  const taskIds = (await listChapters(reader, plan)).flatMap((chapter) => chapter.taskIds)
  const tasks = await records.findMany('task', taskIds)
  const completedTasks = tasks.filter((task) => task.doneAt !== null)
  const noteIds = tasks.flatMap((task) => task.noteId ?? [])
  const notes = await records.findMany('note', noteIds)
  const [firstNote = null, ...laterNotes] = notes
    .filter(isQuotable)
    .sort((note, other) => Date.parse(note.createdAt) - Date.parse(other.createdAt))
  return {
    plan,
    dayCount: new Set(completedTasks.map((task) => task.doneOn)).size,
    completedTaskCount: completedTasks.length,
    noteCount: notes.length,
    firstNote,
    lastNote: laterNotes.at(-1) ?? null,
    suggestedBook: await suggestBook(reader, plan),
  }
}

export function bookCompletionQuery(
  session: Session,
  planId: string,
): UseQueryOptions<BookCompletion> {
  return queryOptions<BookCompletion>({
    queryKey: ['plans', 'completion', planId],
    queryFn: () => readLocal(session, (reader) => getBookCompletion(reader, planId)),
    meta: { recordTypes: ['plan', 'task', 'note'] },
  })
}
