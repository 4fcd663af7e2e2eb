import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { useSession, useSessionStore, useUser } from '@/session'
import { ListRow, Notice, showToast, Text } from '@/ui'
import { hasErrorCode } from '@domain/errors'
import { deleteAccount } from '../operations/deleteAccount'
import { ConfirmationSheet } from './ConfirmationSheet'
import { useAccountMutation, useAccountProblem } from './useAccountMutation'

export function DeleteAccountRow(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const sessionStore = useSessionStore()
  const { authProvider } = useUser()
  const accountProblem = useAccountProblem()
  const [isConfirming, setIsConfirming] = useState(false)
  const mutation = useAccountMutation(
    () => deleteAccount(session, sessionStore),
    (outcome) => outcome === 'deleted' && showToast({ message: t`Your account has been deleted.` }),
  )

  return (
    <>
      <ListRow
        icon="trash-2"
        title={t`Delete account`}
        isDestructive
        isDisabled={accountProblem !== null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t`Delete your account?`}
        message={t`Your notes, plans, practices and rings will be erased from this phone and from our servers. This cannot be undone.`}
        cancelLabel={t`Keep my account`}
        confirmLabel={t`Delete everything`}
        mutation={mutation}
      >
        <Text variant="bodySm">{t`If you subscribe, the store keeps billing until you cancel there.`}</Text>
        {authProvider === 'apple' && (
          <Text variant="bodySm">{t`Apple will ask you to sign in once more, so we can disconnect it.`}</Text>
        )}
        {mutation.isError && (
          <Notice
            kind="error"
            title={t`The deletion didn’t finish.`}
            message={
              hasErrorCode(mutation.error, 'offline')
                ? t`It needs a connection. Try again when you’re online.`
                : t`Try again, and it carries on from where it stopped.`
            }
          />
        )}
      </ConfirmationSheet>
    </>
  )
}
