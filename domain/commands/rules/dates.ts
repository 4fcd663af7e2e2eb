import { getEffectiveDate, getLaterDate, getLocalDate } from '../../calendar'
import { AppError } from '../../errors'
import { getProgress, getUser } from '../../records'
import type { CommandContext } from '../CommandContext'

/** A valid date is neither before the account's first day nor still in the future. */
export async function isValidDate(context: CommandContext, date: string): Promise<boolean> {
  const { records, now, timeZone } = context
  const { createdAt } = await getUser(records)
  const { latestDate } = await getProgress(records)
  return (
    date >= getEffectiveDate(new Date(createdAt), timeZone) &&
    date <= getLaterDate(getLocalDate(now, timeZone), latestDate)
  )
}

export async function assertValidDate(context: CommandContext, date: string): Promise<void> {
  if (!(await isValidDate(context, date))) {
    throw new AppError('invalid-date', `Date ${date} is in the future or predates the account`)
  }
}
