import { z } from 'zod'
import { dateSchema, timeZoneSchema } from '../calendar'
import { recordIdSchema } from '../records'

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0)

const widgetTapSchema = z.object({
  taskId: recordIdSchema,
  /** The `date` of the entry that showed the task. */
  date: dateSchema,
  timestampMs: z.number().min(0).max(MAX_TIMESTAMP_MS),
  timeZone: timeZoneSchema,
})

export type WidgetTap = z.infer<typeof widgetTapSchema>

/** Returns null when `tapJson` is malformed. */
export function parseWidgetTap(tapJson: string): WidgetTap | null {
  try {
    return widgetTapSchema.parse(JSON.parse(tapJson))
  } catch {
    return null
  }
}
