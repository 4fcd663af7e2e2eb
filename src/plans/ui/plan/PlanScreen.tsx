import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect, useRef } from 'react'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { playHaptic, Screen } from '@/ui'
import { planOverviewQuery } from '../../operations/getPlanOverview'
import { PlanGeneration } from '../generation/PlanGeneration'
import { ReadyPlan } from './ReadyPlan'

export function PlanScreen({ navigation, route }: RouteProps<'Plan'>): ReactElement {
  const { data: overview } = useQuery(planOverviewQuery(useSession(), route.params.planId))
  useReadyHaptic(overview && overview.plan?.status === 'ready')

  if (!overview?.book) return <Screen navigationBar={{ onBack: navigation.goBack }} />
  const { book, plan, chapters, isDaySealed } = overview
  if (plan?.status !== 'ready') return <PlanGeneration key={book.id} book={book} plan={plan} />
  return <ReadyPlan key={book.id} plan={plan} chapters={chapters} isDaySealed={isDaySealed} />
}

/** Plays when `isReady` changes from false to true. It is undefined while the plan loads. */
function useReadyHaptic(isReady: boolean | undefined): void {
  const wasReady = useRef(isReady)
  useEffect(() => {
    if (isReady && wasReady.current === false) playHaptic('success')
    wasReady.current = isReady
  }, [isReady])
}
