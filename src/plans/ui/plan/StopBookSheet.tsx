import { useLingui } from '@lingui/react/macro'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useErrorToast } from '@/feedback'
import { useSession } from '@/session'
import { Button, Sheet } from '@/ui'
import type { Plan } from '@domain/records'
import { stopBook } from '../../operations/stopBook'

interface StopBookSheetProps {
  plan: Plan
  isOpen: boolean
  onClose: () => void
}

export function StopBookSheet({ plan, isOpen, onClose }: StopBookSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { title } = plan.book
  const stop = useMutation({
    mutationFn: () => stopBook(session, plan.id),
    onError: useErrorToast(),
    onSettled: onClose,
  })

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t`Stop ${title} for now?`}
      message={t`Its tasks leave Today. Your notes stay in the Journal, and you can resume where you left off. On the free plan, resuming waits until no other book is in progress.`}
      actions={
        <>
          <Button label={t`Stop for now`} isLoading={stop.isPending} onPress={stop.mutate} />
          <Button variant="text" label={t`Keep going`} onPress={onClose} />
        </>
      }
    />
  )
}
