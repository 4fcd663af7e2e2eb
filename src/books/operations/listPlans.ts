import { queryOptions, type UseQueryOptions } from '@tanstack/react-query'
import { listRecords } from '@/data'
import { type LocalReader, readLocal, type Session } from '@/session'
import type { Plan } from '@domain/records'

/** In display order. */
const PLAN_STATES = ['active', 'generating', 'failed', 'stopped', 'finished'] as const

export type PlanState = (typeof PLAN_STATES)[number]

export function getPlanState(plan: Plan): PlanState {
  if (plan.status !== 'ready') return plan.status
  if (plan.finishedOn !== null) return 'finished'
  return plan.stoppedAt === null ? 'active' : 'stopped'
}

/** Returns every plan, by state and then most recently worked on first. */
export async function listPlans({ connection }: LocalReader): Promise<Plan[]> {
  const getRank = (plan: Plan): number => PLAN_STATES.indexOf(getPlanState(plan))
  const plans = await listRecords(connection, 'plan')
  return plans.sort((plan, other) => getRank(plan) - getRank(other))
}

export function plansQuery(session: Session): UseQueryOptions<Plan[]> {
  return queryOptions<Plan[]>({
    queryKey: ['books', 'plans'],
    queryFn: () => readLocal(session, listPlans),
    meta: { recordTypes: ['plan'] },
  })
}
