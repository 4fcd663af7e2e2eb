import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useSession } from '@/session'
import { Text } from '@/ui'
import type { Book } from '@domain/books'
import type { Plan } from '@domain/records'
import { generatePlanMutation } from '../../operations/generatePlan'
import { GenerationFailure } from './GenerationFailure'
import { GenerationLayout } from './GenerationLayout'
import { GenerationSteps } from './GenerationSteps'
import { usePlanFailure } from './usePlanFailure'

export function PlanGeneration({ book, plan }: { book: Book; plan: Plan | null }): ReactElement {
  const { t } = useLingui()
  const { mutate: generatePlan } = useMutation(generatePlanMutation(useSession(), book.id))
  const errorCode = usePlanFailure(book.id, plan)

  if (errorCode) {
    return (
      <GenerationFailure book={book} subject="plan" errorCode={errorCode} onRetry={generatePlan} />
    )
  }
  // During a retry, the stored plan is the failed one until the next pull.
  const runningPlan = plan?.status === 'generating' ? plan : null
  return (
    <GenerationLayout
      book={book}
      progress={
        runningPlan?.chapterCount ? runningPlan.generatedChapterCount / runningPlan.chapterCount : 0
      }
      title={t`Fitting the book to your days`}
      footer={
        <Text
          variant="bodySm"
          color="secondary"
          align="center"
        >{t`Usually under a minute, even if you leave.`}</Text>
      }
    >
      <GenerationSteps plan={runningPlan} />
    </GenerationLayout>
  )
}
