import type { CallableName } from '@domain/api'
import { accountHandlers } from '../account'
import type { Handlers } from './Handler'

export const handlers = {
  ...accountHandlers,
} as Handlers<CallableName>
