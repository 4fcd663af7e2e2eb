import type { Note } from '@domain/records'
import type { SimulatedDevice } from './createSimulatedDevice'

export type TextLedger = ReturnType<typeof createTextLedger>

/** The oracle: each text whose save succeeded, and that no user has since replaced or deleted. */
export function createTextLedger() {
  const authorsByText = new Map<string, SimulatedDevice>()
  let textCount = 0

  return {
    authorsByText,

    /** Passes a unique text to `save`. */
    async recordSave(
      device: SimulatedDevice,
      save: (text: string) => Promise<void>,
      replacedNote?: Note,
    ) {
      const text = `Entry ${++textCount}, café 🌳`
      await save(text)
      authorsByText.set(text, device)
      if (replacedNote) authorsByText.delete(replacedNote.text)
    },

    recordDeletion: (note: Note) => void authorsByText.delete(note.text),
  }
}
