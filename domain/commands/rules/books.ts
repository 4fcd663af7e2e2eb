import { assertCanStartBook } from '../../access'
import { getLibrary, type RecordSet } from '../../records'
import type { Payload } from '../command'
import type { CommandContext } from '../CommandContext'
import { unscheduleChapter } from './chapters'

export async function deactivatePlan(records: RecordSet, planId: string): Promise<void> {
  const library = await getLibrary(records)
  records.put({ ...library, activePlanIds: library.activePlanIds.filter((id) => id !== planId) })
}

export async function stopBook(
  context: CommandContext,
  { planId }: Payload<'stopBook'>,
): Promise<void> {
  const { records, occurredAt } = context
  const plan = await records.get('plan', planId)
  if (!(await getLibrary(records)).activePlanIds.includes(planId)) return

  const stoppedPlan = { ...plan, stoppedAt: occurredAt.toISOString() }
  records.put(stoppedPlan)
  await unscheduleChapter(context, stoppedPlan)
  await deactivatePlan(records, planId)
}

export async function resumeBook(
  { records, now }: CommandContext,
  { planId }: Payload<'resumeBook'>,
): Promise<void> {
  const plan = await records.get('plan', planId)
  if (plan.stoppedAt === null || plan.finishedOn !== null) return

  await assertCanStartBook(records, now)
  records.put({ ...plan, stoppedAt: null })
  const library = await getLibrary(records)
  records.put({ ...library, activePlanIds: [...library.activePlanIds, planId] })
}
