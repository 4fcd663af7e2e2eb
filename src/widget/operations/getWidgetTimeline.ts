import { plural, t } from '@lingui/core/macro'
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { type LocalReader, readLocal, type Session } from '@/session'
import { addDays, getReleaseTime, getUtcOffsetMinutes } from '@domain/calendar'
import { getTaskUrl } from '@domain/links'
import { getStreakStatus } from '@domain/progress'
import { getLibrary, getStreak, type Task } from '@domain/records'
import { type Agenda, canSealDay, getAgenda } from '@domain/today'
import type { WidgetEntry, WidgetMessage, WidgetTask, WidgetTimeline } from '@domain/widget'

// Without the app, nothing changes after the third release: by then an unrescued streak has lapsed.
const ENTRY_COUNT = 4

function toWidgetTask({ id, kind, title, why }: Task, dayTasks: Task[]): WidgetTask {
  const position = dayTasks.findIndex((task) => task.id === id) + 1
  const taskCount = dayTasks.length
  return {
    id,
    kind,
    kindLabel: kind === 'do' ? t`Do` : t`Reflect`,
    positionLabel: t`Task ${position} of ${taskCount}`,
    actionLabel: kind === 'do' ? t`Mark as done: ${title}` : t`Write a note: ${title}`,
    title,
    why,
    url: getTaskUrl(id),
  }
}

/** Returns what the widget shows once `agenda` has no open task. */
async function getMessage(
  { records, moment }: LocalReader,
  agenda: Agenda,
): Promise<WidgetMessage> {
  const { day, openTasks, nextChapters } = agenda
  if (day.sealed) return { kind: 'sealed', title: t`Next tasks tomorrow`, detail: null }
  if (openTasks.length > 0 || (await canSealDay(records, day, moment.timestamp))) {
    return { kind: 'done', title: t`Tasks done`, detail: t`Tap to seal the day` }
  }
  if ((await getLibrary(records)).activePlanIds.length === 0) {
    return { kind: 'prompt', title: t`Choose a book`, detail: t`Tap to begin` }
  }
  return nextChapters.length > 0 && day.chapterIds.length === 0
    ? { kind: 'prompt', title: t`A new chapter is ready`, detail: t`Tap to open it` }
    : { kind: 'prompt', title: t`No tasks left today`, detail: null }
}

async function getEntry(reader: LocalReader, dayOffset: number): Promise<WidgetEntry> {
  const { records, moment } = reader
  const date = addDays(reader.date, dayOffset)
  const agenda = await getAgenda(records, date)
  const dayTasks = agenda.sections.flatMap((section) => section.tasks)
  const utcOffsetMinutes = getUtcOffsetMinutes(moment.timestamp, moment.timeZone)
  const { current: streakLength } = getStreakStatus(
    await getStreak(records),
    date,
    utcOffsetMinutes,
  )

  return {
    startTimeMs: dayOffset === 0 ? 0 : getReleaseTime(addDays(date, -1), moment.timeZone).getTime(),
    date,
    streakLabel:
      streakLength === 0
        ? null
        : plural(streakLength, { one: '#-day streak', other: '#-day streak' }),
    tasks: agenda.openTasks.map((task) => toWidgetTask(task, dayTasks)),
    message: await getMessage(reader, agenda),
  }
}

/** Returns the current date's entry and those that follow at each 05:00 if the app stays closed. */
export async function getWidgetTimeline(reader: LocalReader): Promise<WidgetTimeline> {
  const entries: WidgetEntry[] = []
  for (let dayOffset = 0; dayOffset < ENTRY_COUNT; dayOffset++) {
    entries.push(await getEntry(reader, dayOffset))
  }
  return { entries }
}

export function widgetTimelineQuery(session: Session): UseQueryOptions<WidgetTimeline> {
  return queryOptions<WidgetTimeline>({
    queryKey: ['widgetTimeline'],
    queryFn: () => readLocal(session, getWidgetTimeline),
  })
}
