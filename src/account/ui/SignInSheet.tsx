import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { type IdentityProviderName, useServices } from '@/services'
import { useSessionStore } from '@/session'
import { Button, Sheet } from '@/ui'
import { signIn } from '../operations/signIn'
import { FailureNotice } from './FailureNotice'
import { ProviderButtons } from './ProviderButtons'
import { useAccountMutation } from './useAccountMutation'

/** Opens an existing account on a device that has none. */
export function SignInSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean
  onClose(): void
}): ReactElement {
  const { t } = useLingui()
  const services = useServices()
  const sessionStore = useSessionStore()
  const mutation = useAccountMutation((provider: IdentityProviderName) =>
    signIn(services, sessionStore, provider),
  )

  function close(): void {
    if (mutation.isPending) return
    mutation.reset()
    onClose()
  }

  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={!mutation.isPending}
      onClose={close}
      title={t`Welcome back`}
      message={t`Sign in the way you did before. Your books, notes and streak come with you.`}
      actions={
        <>
          <ProviderButtons mutation={mutation} />
          <Button variant="text" label={t`Not now`} onPress={close} />
        </>
      }
    >
      <FailureNotice error={mutation.error} outcome={mutation.data} />
    </Sheet>
  )
}
