import { applyCommands } from './applyCommands'
import { createAccount } from './createAccount'

export const accountHandlers = { applyCommands, createAccount }
