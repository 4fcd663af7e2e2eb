import { AppError } from '@domain/errors'
import type { ContentGenerator } from './ContentGenerator'

/** The generator of a deployment without a model. Catalog books still offer their fallback plans. */
export function createUnconfiguredGenerator(): ContentGenerator {
  return {
    generate: () =>
      Promise.reject(new AppError('model-not-configured', 'MODEL_BASE_URL is not set')),
  }
}
