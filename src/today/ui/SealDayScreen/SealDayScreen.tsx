import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Screen } from '@/ui'
import { sealSummaryQuery } from '../../operations/getSealSummary'
import { SealNoteStep } from './SealNoteStep'
import { SealPress } from './SealPress'
import { SealResult } from './SealResult'

/** The step follows the user, not the data: a seal from another device must not hide a note. */
function SealSteps({ date }: { date: string }): ReactElement {
  const { data: summary } = useQuery(sealSummaryQuery(useSession(), date))
  const [step, setStep] = useState<'note' | 'press' | 'result'>('note')

  if (!summary) return <Screen />
  if (step === 'note') return <SealNoteStep summary={summary} onSealed={() => setStep('press')} />
  if (step === 'result' || summary.response.status === 'crisis') {
    return <SealResult summary={summary} />
  }
  return (
    <SealPress date={date} streakLength={summary.streak.current} onEnd={() => setStep('result')} />
  )
}

export function SealDayScreen({ route }: RouteProps<'SealDay'>): ReactElement {
  const { date } = route.params
  return <SealSteps key={date} date={date} />
}
