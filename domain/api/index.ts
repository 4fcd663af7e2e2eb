import type { AccountCallables } from './accountCallables'
import type { MembershipCallables } from './membershipCallables'
import type { MentorCallables } from './mentorCallables'
import type { PlanCallables } from './planCallables'

export * from './accountCallables'
export * from './membershipCallables'
export * from './mentorCallables'
export * from './planCallables'

/** What a callable stores reaches the app through the next pull, so most respond with null. */
type Callables = AccountCallables & MembershipCallables & MentorCallables & PlanCallables

export type CallableName = keyof Callables

export type CallableRequest<Name extends CallableName> = Callables[Name]['request']

export type CallableResponse<Name extends CallableName> = Callables[Name]['response']
