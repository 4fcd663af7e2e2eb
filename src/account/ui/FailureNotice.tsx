import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { getErrorMessage } from '@/intl'
import { Notice } from '@/ui'
import type { SignInOutcome } from '../operations/authenticate'

/** Says why an account mutation failed, or why a sign-in opened no account. */
export function FailureNotice({
  error,
  outcome,
}: {
  error: Error | null
  outcome?: SignInOutcome
}): ReactNode {
  const { t } = useLingui()
  if (error) return <Notice kind="error" message={getErrorMessage(error)} />
  if (outcome === 'noAccount') {
    return (
      <Notice
        title={t`No account uses that sign-in.`}
        message={t`Try another, or start as a guest and add it later in Settings.`}
      />
    )
  }
  if (outcome === 'otherAccount') {
    return (
      <Notice
        title={t`That is a different account.`}
        message={t`Nothing on this phone has changed. Try the sign-in you used before.`}
      />
    )
  }
  return null
}
