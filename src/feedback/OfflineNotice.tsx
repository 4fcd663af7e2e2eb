import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { useIsOnline } from '@/session'
import { Notice } from '@/ui'

/** Shows only while offline. `message` says what that means for the screen. */
export function OfflineNotice({ message }: { message?: string }): ReactNode {
  const { t } = useLingui()
  if (useIsOnline()) return null
  return (
    <Notice
      kind="offline"
      title={t`You’re offline.`}
      message={message ?? t`Everything is saved here.`}
    />
  )
}
