import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useMutation, useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useErrorToast } from '@/feedback'
import { NoteList, useJournalEntries } from '@/journal'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Button, EmptyState, Screen, Sheet, TextLink } from '@/ui'
import { type PracticeDetail, practiceDetailQuery } from '../operations/getPracticeDetail'
import { removePractice } from '../operations/removePractice'
import { PracticeHeader } from './PracticeHeader'
import { useCheckOffToggle } from './useCheckOffToggle'

function CheckOffFooter({ detail }: { detail: PracticeDetail }): ReactElement {
  const { t } = useLingui()
  const toggleCheckOff = useCheckOffToggle(detail)
  return (
    <Button
      variant={detail.isDoneToday ? 'outline' : 'primary'}
      icon={detail.isDoneToday ? 'check' : undefined}
      label={detail.isDoneToday ? t`Done today · Undo` : t`Check off today`}
      onPress={toggleCheckOff}
    />
  )
}

function KeptPractice({ detail }: { detail: PracticeDetail }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const practiceId = detail.practice.id
  const journal = useJournalEntries({ groupId: practiceId })
  const [isConfirming, setIsConfirming] = useState(false)
  const closeSheet = (): void => setIsConfirming(false)
  const removal = useMutation({
    mutationFn: () => removePractice(session, practiceId),
    onSuccess: () => navigation.goBack(),
    onError: useErrorToast(),
  })

  function confirmRemoval(): void {
    closeSheet()
    removal.mutate()
  }

  return (
    <Screen
      isScrollable={false}
      hasGutter={false}
      navigationBar={{
        onBack: navigation.goBack,
        action: <TextLink label={t`Remove`} color="error" onPress={() => setIsConfirming(true)} />,
      }}
      footer={<CheckOffFooter detail={detail} />}
    >
      {journal && (
        <NoteList
          journal={journal}
          hasTitles={false}
          header={<PracticeHeader detail={detail} />}
          emptyMessage={t`No notes yet. A line about how it went is enough.`}
        />
      )}
      <Sheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title={t`Remove this practice?`}
        message={t`Its notes stay in your Journal, and you keep the points it earned.`}
        actions={
          <>
            <Button label={t`Keep it`} onPress={closeSheet} />
            <Button variant="destructive" label={t`Remove practice`} onPress={confirmRemoval} />
          </>
        }
      />
    </Screen>
  )
}

export function PracticeScreen({ route, navigation }: RouteProps<'Practice'>): ReactElement {
  const { t } = useLingui()
  const { data: detail } = useQuery(practiceDetailQuery(useSession(), route.params.practiceId))
  if (detail === undefined) return <Screen />
  if (detail) return <KeptPractice detail={detail} />

  return (
    <Screen navigationBar={{ onBack: navigation.goBack }}>
      <EmptyState
        icon="bookmark"
        title={t`This practice was removed`}
        message={t`Its notes stay in your Journal.`}
      />
    </Screen>
  )
}
