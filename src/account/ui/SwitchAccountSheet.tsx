import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement, ReactNode } from 'react'
import { ExportJournalButton } from '@/journal'
import type { IdentityProviderName } from '@/services'
import { useSession, useSessionStore, useUser } from '@/session'
import { Button, Notice, Sheet, Text } from '@/ui'
import { accountContentsQuery } from '../operations/getAccountContents'
import { switchAccount } from '../operations/switchAccount'
import { FailureNotice } from './FailureNotice'
import { useAccountMutation, useAccountProblem } from './useAccountMutation'

function GuestContents(): ReactNode {
  const { t } = useLingui()
  const { data: contents } = useQuery(accountContentsQuery(useSession()))
  const { proActive } = useUser()
  if (!contents) return null
  const notes = plural(contents.noteCount, { one: '# note', other: '# notes' })
  const books = plural(contents.bookCount, { one: '# book', other: '# books' })
  return (
    <>
      <Notice
        icon="book-open"
        title={t`As a guest you have ${notes} and ${books}.`}
        message={t`Export your Journal first to keep a copy.`}
      />
      {proActive && (
        <Text variant="bodySm">{t`To bring Plus with you, choose Restore purchase afterwards.`}</Text>
      )}
    </>
  )
}

interface SwitchAccountSheetProps {
  /** The provider whose identity another account holds. Null closes the sheet. */
  provider: IdentityProviderName | null
  onClose(): void
}

export function SwitchAccountSheet({ provider, onClose }: SwitchAccountSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const sessionStore = useSessionStore()
  const accountProblem = useAccountProblem()
  const { data, error, isPending, mutate, reset } = useAccountMutation(
    (chosenProvider: IdentityProviderName) => switchAccount(session, sessionStore, chosenProvider),
  )

  function close(): void {
    if (isPending) return
    reset()
    onClose()
  }

  return (
    <Sheet
      isOpen={provider !== null && accountProblem === null}
      isDismissible={!isPending}
      onClose={close}
      title={t`You already have an account`}
      message={t`This sign-in belongs to another Heartwood account. If you switch, your guest notes and progress will not come with you.`}
      actions={
        <>
          <ExportJournalButton variant="outline" />
          <Button
            label={t`Sign in to that account`}
            isLoading={isPending}
            onPress={() => provider && mutate(provider)}
          />
          <Button variant="text" label={t`Stay as a guest`} onPress={close} />
        </>
      }
    >
      <GuestContents />
      <FailureNotice error={error} outcome={data} />
    </Sheet>
  )
}
