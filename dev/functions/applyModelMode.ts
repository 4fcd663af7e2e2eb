import { setTimeout as delay } from 'node:timers/promises'
import { AppError } from '@domain/errors'
import type { ContentGenerator } from '@functions/model'
import type { ModelMode } from './devProtocol'

const SLOW_RESPONSE_MS = 6000

export function applyModelMode(generator: ContentGenerator, mode: ModelMode): ContentGenerator {
  return {
    async generate(request) {
      if (mode === 'failing') throw new AppError('generation-failed', 'Simulated model failure')
      if (mode === 'slow') await delay(SLOW_RESPONSE_MS)
      return generator.generate(request)
    },
  }
}
