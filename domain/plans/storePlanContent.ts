import { POINTS } from '../progress'
import {
  getChapterId,
  getLibrary,
  getTaskId,
  type Plan,
  type RecordSet,
  type Stat,
  type Task,
} from '../records'

export interface TaskContent {
  kind: Task['kind']
  stat: Stat
  title: string
  instruction: string
  shortInstruction: string
  why: string
  stem?: string | null
  checklist?: string[] | null
}

export interface ChapterContent {
  title: string
  tasks: TaskContent[]
}

function createTasks(plan: Plan, chapters: ChapterContent[]): Task[] {
  const tasks = chapters.flatMap((chapter, chapterIndex) =>
    chapter.tasks.map((content, taskIndex) => ({
      type: 'task' as const,
      id: getTaskId(plan.book.id, chapterIndex + 1, taskIndex + 1),
      planId: plan.id,
      chapterId: getChapterId(plan.book.id, chapterIndex + 1),
      order: taskIndex + 1,
      kind: content.kind,
      stat: content.stat,
      points: POINTS[content.kind],
      title: content.title,
      instruction: content.instruction,
      shortInstruction: content.shortInstruction,
      why: content.why,
      stem: content.stem ?? null,
      checklist: (content.checklist ?? []).map((text) => ({ text, checked: false })),
      isRecallItemChecked: false,
      isChecklistStarted: false,
      mentorChecklist: null,
      releaseDate: null,
      doneAt: null,
      doneOn: null,
      skippedAt: null,
      noteId: null,
    })),
  )
  return tasks.map((task, index) => ({
    ...task,
    previousTaskId: tasks[index - 1]?.id ?? null,
    nextTaskId: tasks[index + 1]?.id ?? null,
  }))
}

/** Writes a plan's chapters and tasks, and makes it ready and active. */
export async function storePlanContent(
  records: RecordSet,
  plan: Plan,
  chapters: ChapterContent[],
): Promise<void> {
  const tasks = createTasks(plan, chapters)
  for (const task of tasks) records.put(task)

  chapters.forEach(({ title }, index) => {
    const id = getChapterId(plan.book.id, index + 1)
    records.put({
      type: 'chapter',
      id,
      planId: plan.id,
      order: index + 1,
      title,
      taskIds: tasks.filter((task) => task.chapterId === id).map((task) => task.id),
      openedOn: null,
      releaseDate: null,
    })
  })

  records.put({
    ...plan,
    status: 'ready',
    failureCode: null,
    chapterCount: chapters.length,
    generatedChapterCount: chapters.length,
  })
  const library = await getLibrary(records)
  records.put({ ...library, activePlanIds: [...library.activePlanIds, plan.id] })
}
