import type { CallableName } from '@domain/api'
import { accountHandlers } from '../account'
import { mentorHandlers } from '../mentors'
import { planHandlers } from '../plans'
import type { Handlers } from './Handler'

export const handlers = {
  ...accountHandlers,
  ...mentorHandlers,
  ...planHandlers,
} as Handlers<CallableName>
