import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { type ColorName, IconButton } from '@/ui'
import { ReportMessageSheet } from './ReportMessageSheet'

interface ReportMessageButtonProps {
  messageId: string
  color?: ColorName
}

export function ReportMessageButton({
  messageId,
  color = 'secondary',
}: ReportMessageButtonProps): ReactElement {
  const { t } = useLingui()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="flag"
        iconSize={15}
        color={color}
        label={t`Report this message`}
        onPress={() => setIsOpen(true)}
      />
      <ReportMessageSheet messageId={isOpen ? messageId : null} onClose={() => setIsOpen(false)} />
    </>
  )
}
