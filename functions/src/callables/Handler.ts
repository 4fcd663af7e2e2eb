import type { z } from 'zod'
import type { CallableName, CallableRequest, CallableResponse } from '@domain/api'
import type { ServerServices } from '../services/ServerServices'

export interface HandlerContext extends ServerServices {
  /** The uid in the caller's verified ID token. */
  userId: string
}

export interface Handler<Name extends CallableName> {
  schema: z.ZodType<CallableRequest<Name>>
  timeoutSeconds: number
  /** Throws an `AppError` to refuse. */
  handle(context: HandlerContext, request: CallableRequest<Name>): Promise<CallableResponse<Name>>
}

export type Handlers<Names extends CallableName> = { [Name in Names]: Handler<Name> }
