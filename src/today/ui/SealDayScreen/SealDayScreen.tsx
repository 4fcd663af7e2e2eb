import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Screen } from '@/ui'
import { detectCrisisLanguage } from '@domain/safety'
import { sealSummaryQuery } from '../../operations/getSealSummary'
import { SealNoteStep } from './SealNoteStep'
import { SealPress } from './SealPress'
import { SealResult } from './SealResult'

/** The step follows the user, not the data: a seal from another device must not hide a note. */
function SealSteps({ date }: { date: string }): ReactElement {
  const { data: summary } = useQuery(sealSummaryQuery(useSession(), date))
  const [step, setStep] = useState<'note' | 'press' | 'result' | 'support'>('note')

  // `summary` reflects only the day's first seal note, which another device may have written.
  function advanceFromNote(noteText: string): void {
    setStep(detectCrisisLanguage(noteText) ? 'support' : 'press')
  }

  if (!summary) return <Screen />
  if (step === 'support')
    return <SealResult summary={{ ...summary, response: { status: 'crisis' } }} />
  if (step === 'note') return <SealNoteStep summary={summary} onSealed={advanceFromNote} />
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
