import type { ReactElement } from 'react'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { Text } from '../text/Text'

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message)
  return (
    <Text variant="caption" color="error" role="alert">
      {message}
    </Text>
  )
}
