import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { Button, EmptyState, Screen } from '@/ui'

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLingui()
  return (
    <Screen footer={<Button icon="refresh-cw" label={t`Try again`} onPress={onRetry} />}>
      <EmptyState
        icon="hard-drive"
        title={t`Your journal didn’t open`}
        message={t`Nothing has been deleted. If this phone is short of space, free some and try again.`}
      />
    </Screen>
  )
}
