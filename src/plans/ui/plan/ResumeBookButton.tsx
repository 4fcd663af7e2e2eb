import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { OfflineNotice, useErrorToast } from '@/feedback'
import { useSession } from '@/session'
import { Button } from '@/ui'
import { hasErrorCode } from '@domain/errors'
import { resumeBook } from '../../operations/resumeBook'

export function ResumeBookButton({ planId }: { planId: string }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const resumption = useMutation({
    mutationFn: () => resumeBook(session, planId),
    onError(error) {
      if (hasErrorCode(error, 'book-limit')) navigation.navigate('Paywall', { reason: 'book' })
      else showError(error)
    },
  })

  return (
    <>
      <OfflineNotice message={t`Resuming a book needs a connection.`} />
      <Button
        label={t`Resume this book`}
        isLoading={resumption.isPending}
        onPress={resumption.mutate}
      />
    </>
  )
}
