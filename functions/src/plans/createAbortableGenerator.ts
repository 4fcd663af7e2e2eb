import { AppError } from '@domain/errors'
import type { ContentGenerator } from '../model'

export interface AbortableGenerator extends ContentGenerator {
  /** Aborts the requests in flight and refuses later ones. */
  abort(): void
  isAborted(): boolean
}

/** Each request gets its own signal, because the model SDK never removes its abort listeners. */
export function createAbortableGenerator(generator: ContentGenerator): AbortableGenerator {
  const abortControllers: AbortController[] = []
  let isAborted = false

  return {
    async generate(request) {
      if (isAborted) throw new AppError('generation-failed', 'The generation was aborted')
      const abortController = new AbortController()
      abortControllers.push(abortController)
      return generator.generate({ ...request, abortSignal: abortController.signal })
    },

    abort() {
      isAborted = true
      for (const abortController of abortControllers) abortController.abort()
    },

    isAborted: () => isAborted,
  }
}
