import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { Fragment, type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { formatDateWithYear } from '@/intl'
import { useSession } from '@/session'
import { BookCover, Button, componentSize, Divider, Icon, ProgressRing, Sheet } from '@/ui'
import type { Plan } from '@domain/records'
import { countFinishedChapters } from '../countFinishedChapters'
import { getPlanState, type PlanState, plansQuery } from '../operations/listPlans'
import { BookRow } from './BookRow'

const PAGE_SIZE = 5

interface YourBooksSheetProps {
  isOpen: boolean
  onClose: () => void
  onOpenPlan: (planId: string) => void
  actions?: ReactNode
}

export function YourBooksSheet({
  isOpen,
  onClose,
  onOpenPlan,
  actions,
}: YourBooksSheetProps): ReactElement {
  const { t } = useLingui()
  const { data: plans } = useQuery({ ...plansQuery(useSession()), enabled: isOpen })
  const [rowCount, setRowCount] = useState(PAGE_SIZE)

  function openPlan(planId: string): void {
    onClose()
    onOpenPlan(planId)
  }

  return (
    <Sheet
      isOpen={isOpen && plans !== undefined}
      onClose={onClose}
      title={t`Your books`}
      actions={actions}
    >
      <View>
        {plans?.slice(0, rowCount).map((plan, index) => (
          <Fragment key={plan.id}>
            {index > 0 && <Divider />}
            <PlanRow plan={plan} onPress={() => openPlan(plan.id)} />
          </Fragment>
        ))}
      </View>
      {plans && plans.length > rowCount && (
        <Button
          variant="text"
          label={t`Show more books`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  )
}

function PlanRow({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactElement {
  const { t } = useLingui()
  const { book, chapterCount, finishedOn } = plan
  const state = getPlanState(plan)
  const finishedCount = countFinishedChapters(plan)
  const progress = t`${finishedCount} of ${plural(chapterCount, { one: '# chapter', other: '# chapters' })}`
  const finishDate = finishedOn ? formatDateWithYear(finishedOn) : ''
  const details: Record<PlanState, string> = {
    active: t`In progress · ${progress}`,
    generating: t`Plan not ready yet`,
    failed: t`Plan didn’t come through`,
    stopped: t`Stopped · ${progress}`,
    finished: t`Finished ${finishDate}`,
  }

  return (
    <BookRow
      cover={<BookCover book={book} width={48} />}
      title={book.title}
      detail={details[state]}
      isDetailAccented={state === 'active'}
      trailing={
        plan.status === 'ready' ? (
          <ProgressRing
            size={componentSize.chapterProgress}
            progress={finishedOn ? 1 : finishedCount / chapterCount}
          >
            {finishedOn && <Icon name="check" size={18} color="accent" />}
          </ProgressRing>
        ) : undefined
      }
      onPress={onPress}
    />
  )
}
