import type { WidgetStorage } from '@/services'

export interface FakeWidgetStorage extends WidgetStorage {
  getTimelineJson(): string | null
  /** Queues a tap, as the widget does while the app is closed. */
  queueTap(tapJson: string): void
}

export function createFakeWidgetStorage(): FakeWidgetStorage {
  let timelineJson: string | null = null
  let queuedTaps: string[] = []

  return {
    async writeTimeline(json) {
      timelineJson = json
    },
    readTaps: async () => queuedTaps,
    async removeTaps(taps) {
      queuedTaps = queuedTaps.filter((tap) => !taps.includes(tap))
    },
    getTimelineJson: () => timelineJson,
    queueTap(tapJson) {
      queuedTaps = [...queuedTaps, tapJson]
    },
  }
}
