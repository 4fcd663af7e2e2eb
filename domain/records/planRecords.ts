import type { Book } from '../books'
import type { Stat } from './stats'

export interface Question {
  id: string
  text: string
  kind: 'single' | 'multi' | 'text'
  options: string[]
}

export interface Answer {
  questionId: string
  /** The typed text or chosen option; the chosen options of a `multi` question. */
  value: string | string[]
}

export interface Questionnaire {
  type: 'questionnaire'
  id: string
  book: Book
  questions: Question[]
  answers: Answer[]
}

export type PlanFailureCode = 'generation-failed' | 'book-unknown' | 'book-unsuitable'

export interface Plan {
  type: 'plan'
  id: string
  book: Book
  status: 'generating' | 'ready' | 'failed'
  failureCode: PlanFailureCode | null
  /** Whether the tasks were written for this user, as opposed to the catalog's fallback tasks. */
  isPersonal: boolean
  createdAt: string
  /** 0 while a generated book's chapter order is still unknown. */
  chapterCount: number
  generatedChapterCount: number
  openedChapterCount: number
  /** Tasks of opened chapters that are neither done nor skipped, in plan order. */
  unfinishedTaskIds: string[]
  lastWorkedAt: string | null
  stoppedAt: string | null
  finishedOn: string | null
}

export interface Chapter {
  type: 'chapter'
  id: string
  planId: string
  /** 1-based. */
  order: number
  title: string
  taskIds: string[]
  /** The date whose allowance the chapter used. */
  openedOn: string | null
  /** The effective date from which its tasks are visible. */
  releaseDate: string | null
}

export interface ChecklistItem {
  text: string
  checked: boolean
}

export interface Task {
  type: 'task'
  id: string
  planId: string
  chapterId: string
  /** 1-based, within the chapter. */
  order: number
  previousTaskId: string | null
  nextTaskId: string | null
  kind: 'reflect' | 'do'
  stat: Stat
  points: number
  title: string
  instruction: string
  shortInstruction: string
  why: string
  stem: string | null
  /** The generic checklist of a Do task. `getChecklist` returns the one to show. */
  checklist: ChecklistItem[]
  /** The state of the item that recalls the previous task's note. */
  isRecallItemChecked: boolean
  /** True once a generic or recall item was ticked, so that a later reply does not replace them. */
  isChecklistStarted: boolean
  /** The checklist that came with the mentor's reply to the previous task's note. */
  mentorChecklist: { noteId: string; items: ChecklistItem[] } | null
  releaseDate: string | null
  doneAt: string | null
  /** The effective date that the completion counted toward. */
  doneOn: string | null
  skippedAt: string | null
  noteId: string | null
}

export interface Library {
  type: 'library'
  id: 'library'
  /** Ready plans that are neither stopped nor finished. */
  activePlanIds: string[]
  lastChapterDate: string | null
  /** The latest dates on which a second chapter was opened, oldest first. */
  secondChapterDates: string[]
}
