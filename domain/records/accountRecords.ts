import type { Goal } from '../books'
import type { DateRange } from '../calendar'
import type { Stat, StatPoints } from './stats'

export type BillingPlan = 'monthly' | 'yearly'

export interface User {
  type: 'user'
  id: 'user'
  authProvider: 'anonymous' | 'apple' | 'google'
  createdAt: string
  age: number
  goals: Goal[]
  timezone: string
  fullAccessUntil: string
  proActive: boolean
  proPlan: BillingPlan | null
  proRenewsAt: string | null
  proWillRenew: boolean
  /** Whether the user agreed to send personal data to the model provider. */
  aiConsent: boolean
  aiRepliesEnabled: boolean
  /** Increments when `aiRepliesEnabled` changes, which cancels every reply requested earlier. */
  aiSettingVersion: number
  activeMentorId: string
  /** `HH:mm`, or null when reminders are off. */
  reminderTime: string | null
  reminderSource: 'own' | 'mentor'
  reminderHidesText: boolean
  reminderOffered: boolean
}

export interface Progress {
  type: 'progress'
  id: 'progress'
  points: StatPoints
  activeDayCount: number
  /** The latest effective date that earned points. The effective date never goes below it. */
  latestDate: string | null
  unlockedMentorIds: string[]
  celebratedMentorIds: string[]
  /** The latest notes that a mentor may use as context, oldest first. */
  recentNoteIds: string[]
}

export interface Streak {
  type: 'streak'
  id: 'streak'
  sealedRanges: DateRange[]
  rescuedDates: string[]
  /** Unsealed dates that the user skipped by crossing the date line. */
  dateLineDates: string[]
  /** The UTC offset in which the latest sealed date was sealed. */
  lastSealUtcOffsetMinutes: number
}

export interface Day {
  type: 'day'
  id: string
  date: string
  sealed: boolean
  sealedAt: string | null
  /** The chapters that used this date's allowance. */
  chapterIds: string[]
  completedTaskIds: string[]
  /** Whether a task's `doneAt` falls on this calendar date, which free chat requires. */
  hasTaskOnLocalDate: boolean
  checkOffCount: number
  points: StatPoints
  /** This date's task notes, oldest first. */
  taskNoteIds: string[]
  sealNoteId: string | null
  /** The user's `aiSettingVersion` at the seal; null when unsealed or sealed with AI replies off. */
  aiSettingVersion: number | null
}

/** One grant of points. Its id is deterministic, so an action earns at most once. */
export interface Award {
  type: 'award'
  id: string
  date: string
  stat: Stat
  points: number
}
