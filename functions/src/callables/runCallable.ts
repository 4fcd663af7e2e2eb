import type { CallableName, CallableResponse } from '@domain/api'
import { AppError, parseInput } from '@domain/errors'
import type { ServerServices } from '../services/ServerServices'
import type { Handler } from './Handler'
import { handlers } from './handlers'

/** Checks the caller and the input, then runs the handler. `userId` comes from the ID token. */
export async function runCallable<Name extends CallableName>(
  services: ServerServices,
  name: Name,
  userId: string | null,
  data: unknown,
): Promise<CallableResponse<Name>> {
  if (userId === null) throw new AppError('unauthenticated', `${name} requires an ID token`)
  const handler: Handler<Name> = handlers[name]
  return handler.handle({ ...services, userId }, parseInput(handler.schema, data))
}
