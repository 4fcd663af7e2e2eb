import type { SeedName } from '../seeds/seedNames'

export const MODEL_MODES = ['normal', 'slow', 'failing'] as const

export type ModelMode = (typeof MODEL_MODES)[number]

/** Sent as `devControls` with each request, so that no two clients share a clock or a mode. */
export interface ServerControls {
  clockOffsetMs: number
  modelMode: ModelMode
}

/** The callables that exist only in the emulator. */
export interface DevCallables {
  devLoadSeed: { request: { seedName: SeedName; timeZone: string }; response: null }
  devReadLedger: { request: { key: string }; response: string | null }
  devWriteLedger: { request: { key: string; value: string }; response: null }
}
