import type { NavigatorScreenParams } from '@react-navigation/native'
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack'
import type { Book } from '@domain/books'
import type { NoteTarget } from '@domain/notes'

export type TabRoutes = {
  Today: undefined
  Journal: undefined
  Manifest: undefined
  Stats: undefined
}

export type PaywallReason = 'chapter' | 'book' | 'chat' | 'settings'

/** Features navigate by these names, so they need not import each other's screens. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  BookSearch: undefined
  Questionnaire: { book: Book }
  /** Shows the generation's progress or failure until the plan is ready. */
  Plan: { planId: string }
  BookCompletion: { planId: string }
  Task: { taskId: string }
  SealDay: { date: string }
  /** Edits the note `noteId`, or writes a new one about `target`. */
  NoteEditor: { noteId: string } | { target: NoteTarget }
  JournalSearch: undefined
  Practice: { practiceId: string }
  RingHistory: undefined
  Mentors: undefined
  /** Without `mentorId`, opens the active mentor's thread. */
  Chat: { mentorId?: string; inReplyToId?: string } | undefined
  Paywall: { reason: PaywallReason }
  Settings: undefined
  Licences: undefined
}

export type RouteProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>

export type StackNavigation = StackNavigationProp<StackRoutes>

declare global {
  namespace ReactNavigation {
    // Declaration merging types `useNavigation()`, and works only with an interface.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
