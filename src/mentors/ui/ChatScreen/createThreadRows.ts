import { formatRelativeDay } from '@/intl'
import type { ChatAllowance } from '@domain/access'
import { findBreakMessageIds } from '../../operations/findBreakMessageIds'
import type { ThreadMessage } from '../../operations/getThreadPage'
import type { UnsentMessage } from '../../operations/unsentMessages'
import type { SendAttempt } from '../../operations/useChatSender'

export type ThreadRow = { key: string } & (
  | { type: 'disclosure' | 'crisis' | 'break' | 'thinking' }
  | { type: 'date'; label: string }
  | { type: 'user' | 'mentor'; message: ThreadMessage }
  /** `error` is null when the attempt was made before the app was last launched. */
  | { type: 'failure'; message: UnsentMessage; error: Error | null }
  | { type: 'allowance'; allowance: ChatAllowance }
)

interface Thread {
  /** Oldest first. */
  messages: ThreadMessage[]
  attempts: SendAttempt[]
  allowance: ChatAllowance
  age: number
  /** Whether `messages` reaches back to the start of the thread. */
  isComplete: boolean
}

/** Returns the row that stands in for the answer to `message`, if it needs one. */
function createStatusRow(message: ThreadMessage, attempts: SendAttempt[]): ThreadRow | null {
  const { id, isCrisis, unsent } = message
  const key = `status:${id}`
  if (isCrisis) return { type: 'crisis', key }
  if (!unsent) return null
  const attempt = attempts.filter((item) => item.variables?.messageId === unsent.messageId).at(-1)
  if (attempt?.status === 'pending') return { type: 'thinking', key }
  return { type: 'failure', key, message: unsent, error: attempt?.error ?? null }
}

export function createThreadRows(thread: Thread): ThreadRow[] {
  const { messages, attempts, allowance, age, isComplete } = thread
  const breakMessageIds = findBreakMessageIds(messages, age)
  const rows: ThreadRow[] = isComplete ? [{ type: 'disclosure', key: 'disclosure' }] : []

  messages.forEach((message, index) => {
    const { id, localDate } = message
    // The list keeps its position by the first row's key, so that row must outlast the next page.
    const isDateStart = index === 0 ? isComplete : localDate !== messages[index - 1]?.localDate
    if (isDateStart) {
      const label = formatRelativeDay(localDate, allowance.localDate)
      rows.push({ type: 'date', key: `date:${id}`, label })
    }
    rows.push({ type: message.role, key: id, message })
    const statusRow = createStatusRow(message, attempts)
    if (statusRow) rows.push(statusRow)
    if (breakMessageIds.has(id)) rows.push({ type: 'break', key: `break:${id}` })
  })

  // Nothing is offered for sale beneath the support message.
  const isAfterCrisis = rows.at(-1)?.type === 'crisis'
  if (allowance.remainingCount === 0 && !isAfterCrisis) {
    rows.push({ type: 'allowance', key: 'allowance', allowance })
  }
  return rows
}
