import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { getPlanState } from '@/books'
import type { StackNavigation } from '@/routes'
import { Button } from '@/ui'
import type { Plan } from '@domain/records'
import type { ChapterSummary } from '../../operations/getPlanOverview'
import { OpenChapterButton } from '../chapterOpening/OpenChapterButton'
import { ResumeBookButton } from './ResumeBookButton'

interface PlanActionProps {
  plan: Plan
  currentChapter: ChapterSummary | undefined
  isDaySealed: boolean
}

/** The Plan screen's primary action. */
export function PlanAction({ plan, currentChapter, isDaySealed }: PlanActionProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  const planState = getPlanState(plan)
  const taskId = currentChapter?.unfinishedTaskIds[0]

  if (planState === 'stopped') return <ResumeBookButton planId={plan.id} />
  if (planState === 'finished') {
    return (
      <Button
        label={t`Look back on this book`}
        onPress={() => navigation.navigate('BookCompletion', { planId: plan.id })}
      />
    )
  }
  if (currentChapter?.state === 'available') {
    return <OpenChapterButton chapter={currentChapter.chapter} />
  }
  if (currentChapter?.state === 'open' && taskId && !isDaySealed) {
    const { order } = currentChapter.chapter
    return (
      <Button
        label={t`Continue chapter ${order}`}
        onPress={() => navigation.navigate('Task', { taskId })}
      />
    )
  }
  return (
    <Button
      variant="outline"
      label={t`Back to Today`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  )
}
