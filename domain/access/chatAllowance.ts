import { getLocalDate, type Moment } from '../calendar'
import { getDay, getDayId, getUsage, getUsageId, getUser, type RecordSet } from '../records'
import { hasPaidAccess } from './paidAccess'

export const FREE_CHAT_LIMIT = 3
export const PAID_CHAT_LIMIT = 50

export interface ChatAllowance {
  localDate: string
  isPaid: boolean
  /** True for a free user with no task done on `localDate`. */
  needsTask: boolean
  limit: number
  remainingCount: number
}

export async function getChatAllowance(records: RecordSet, moment: Moment): Promise<ChatAllowance> {
  const localDate = getLocalDate(moment.timestamp, moment.timeZone)
  await records.preload(['user', getDayId(localDate), getUsageId(localDate)])
  const isPaid = hasPaidAccess(await getUser(records), moment.timestamp)
  const needsTask = !isPaid && !(await getDay(records, localDate)).hasTaskOnLocalDate
  const limit = isPaid ? PAID_CHAT_LIMIT : FREE_CHAT_LIMIT
  const { chatCount } = await getUsage(records, localDate)
  const remainingCount = needsTask ? 0 : Math.max(0, limit - chatCount)
  return { localDate, isPaid, needsTask, limit, remainingCount }
}
