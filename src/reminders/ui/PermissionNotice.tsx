import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { useErrorToast } from '@/feedback'
import { useServices } from '@/services'
import { Notice } from '@/ui'

export function PermissionNotice(): ReactElement {
  const { t } = useLingui()
  const { links } = useServices()
  const showErrorToast = useErrorToast()
  return (
    <Notice
      icon={null}
      title={t`Notifications are off for Heartwood.`}
      message={t`Allow them on your phone to get a reminder.`}
      action={{
        label: t`Open system settings`,
        icon: 'arrow-up-right',
        onPress: () => void links.openSystemSettings().catch(showErrorToast),
      }}
    />
  )
}
