import type { StoreEvent } from '../fakes/createFakeBilling'
import type { ScheduledReminder } from '../fakes/createFakeReminders'
import type { SharedFile } from '../fakes/createFakeSharing'
import type { DevControls } from './devControls'

/** What the preview offers to end-to-end tests and to the browser console. */
export interface DevApi {
  updateControls(changes: Partial<DevControls>): Promise<void>
  /** `time` is ISO 8601. The clock keeps running from there. */
  setTime(time: string): Promise<void>
  getTime(): string
  getUserId(): Promise<string | null>
  openLink(url: string): void
  getScheduledReminders(): ScheduledReminder[]
  getSharedFiles(): SharedFile[]
  getWidgetTimelineJson(): string | null
  queueWidgetTap(tapJson: string): void
  simulateStoreEvent(event: StoreEvent): Promise<void>
}

declare global {
  interface Window {
    /** Set once the launch options are applied. */
    heartwoodDev?: DevApi
  }
}
