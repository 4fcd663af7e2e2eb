import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { useUser } from '@/session'
import { Notice } from '@/ui'
import { GuestAccount } from './GuestAccount'
import { LinkedAccount } from './LinkedAccount'
import { setDismissedSession } from './problemSheetStore'
import { useAccountProblem } from './useAccountMutation'

export function AccountSettings(): ReactElement {
  const { t } = useLingui()
  const { authProvider } = useUser()
  if (useAccountProblem()) {
    return (
      <Notice
        icon="alert-circle"
        title={t`This phone isn’t syncing.`}
        message={t`What you write is saved only here.`}
        action={{ label: t`See what you can do`, onPress: () => setDismissedSession(null) }}
      />
    )
  }
  return authProvider === 'anonymous' ? <GuestAccount /> : <LinkedAccount provider={authProvider} />
}
