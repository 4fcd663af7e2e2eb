import type { WidgetTap } from './widgetTap'
import type { WidgetEntry, WidgetTask, WidgetTimeline } from './WidgetTimeline'

export interface WidgetContent {
  entry: WidgetEntry
  /** Null when the widget shows `entry.message`. */
  task: WidgetTask | null
}

/** Returns the entry current at `timestamp`, and its first task that has no queued tap. */
export function selectWidgetContent(
  timeline: WidgetTimeline,
  queuedTaps: WidgetTap[],
  timestamp: Date,
): WidgetContent | null {
  const entry = timeline.entries.filter((item) => item.startTimeMs <= timestamp.getTime()).at(-1)
  if (!entry) return null
  const task = entry.tasks.find(({ id }) => !queuedTaps.some((tap) => tap.taskId === id))
  return { entry, task: task ?? null }
}
