import { AppError } from '@domain/errors'

/** The model responded, but with unusable output. Any other failure means that it did not respond. */
export class InvalidOutputError extends AppError {
  constructor(requestName: string) {
    super('generation-failed', `The output of model request ${requestName} failed validation`)
  }
}
