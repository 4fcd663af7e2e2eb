// targets/widget/WidgetData.swift decodes these types. Every label is already localised.

export interface WidgetTask {
  id: string
  kind: 'do' | 'reflect'
  kindLabel: string
  positionLabel: string
  /** The accessibility label of the round button. */
  actionLabel: string
  title: string
  why: string
  url: string
}

export interface WidgetMessage {
  kind: 'prompt' | 'done' | 'sealed'
  title: string
  detail: string | null
}

export interface WidgetEntry {
  /** When the entry replaces the previous one, in milliseconds since the epoch. */
  startTimeMs: number
  /** The effective date that the entry shows. */
  date: string
  streakLabel: string | null
  /** The unfinished tasks, in order. */
  tasks: WidgetTask[]
  /** Shown once no task is left. */
  message: WidgetMessage
}

export interface WidgetTimeline {
  /** In order of `startTimeMs`. The first one starts at 0. */
  entries: WidgetEntry[]
}
