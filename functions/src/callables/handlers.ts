import type { CallableName } from '@domain/api'
import { accountHandlers } from '../account'
import { membershipHandlers } from '../membership'
import { mentorHandlers } from '../mentors'
import { planHandlers } from '../plans'
import type { Handlers } from './Handler'

export const handlers = {
  ...accountHandlers,
  ...membershipHandlers,
  ...mentorHandlers,
  ...planHandlers,
} as Handlers<CallableName>
