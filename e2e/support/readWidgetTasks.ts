import { expect, type Page } from '@playwright/test'
import type { WidgetTimeline } from '@domain/widget'
import { getWidgetTimeline, waitForDevApi } from './devControls'

/** Waits for the app to write its timeline, and returns the tasks of the current entry. */
export async function readWidgetTasks(page: Page) {
  await waitForDevApi(page)
  await expect.poll(() => getWidgetTimeline(page)).not.toBeNull()
  return (await getWidgetTimeline<WidgetTimeline>(page))!.entries[0].tasks
}
