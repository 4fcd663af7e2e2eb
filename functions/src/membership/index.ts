import { deleteAccount } from './deleteAccount'
import { recordEntitlement } from './recordEntitlement'

export const membershipHandlers = { deleteAccount, recordEntitlement }
