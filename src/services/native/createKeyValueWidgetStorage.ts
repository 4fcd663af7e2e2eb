import { Mutex } from 'async-mutex'
import type { KeyValueStorage, WidgetStorage } from '../Services'

// targets/widget/WidgetStore.swift uses the same keys.
const TIMELINE_KEY = 'widgetTimeline'
const TAPS_KEY = 'widgetTaps'

/** Adds the widget's side of the storage, which on Android also runs in JavaScript. */
export interface KeyValueWidgetStorage extends WidgetStorage {
  readTimeline(): Promise<string | null>
  queueTap(tapJson: string): Promise<void>
}

/** Stores the timeline as one string, and the taps as a JSON array of strings. */
export function createKeyValueWidgetStorage(
  storage: KeyValueStorage,
  redrawWidgets: () => Promise<void>,
): KeyValueWidgetStorage {
  const tapsMutex = new Mutex()

  async function readTaps(): Promise<string[]> {
    return JSON.parse((await storage.getItem(TAPS_KEY)) ?? '[]')
  }

  async function updateTaps(update: (taps: string[]) => string[]): Promise<void> {
    await tapsMutex.runExclusive(async () =>
      storage.setItem(TAPS_KEY, JSON.stringify(update(await readTaps()))),
    )
    await redrawWidgets()
  }

  return {
    readTimeline: () => storage.getItem(TIMELINE_KEY),
    async writeTimeline(timelineJson) {
      if (timelineJson === null) await storage.removeItem(TIMELINE_KEY)
      else await storage.setItem(TIMELINE_KEY, timelineJson)
      await redrawWidgets()
    },
    readTaps,
    queueTap: (tapJson) => updateTaps((taps) => [...taps, tapJson]),
    removeTaps: (removedTaps) =>
      updateTaps((taps) => taps.filter((tap) => !removedTaps.includes(tap))),
  }
}
