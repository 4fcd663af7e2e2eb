import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button, EmptyState, Screen } from '@/ui'

/** Replaces a mentor screen that is open when replies are switched off, as from another device. */
export function AiRepliesOffScreen(): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  return (
    <Screen
      navigationBar={{ onBack: navigation.goBack }}
      footer={<Button label={t`Open Settings`} onPress={() => navigation.navigate('Settings')} />}
    >
      <EmptyState
        icon="message-circle"
        title={t`AI replies are off`}
        message={t`No note or message is sent to AI. You can turn replies on in Settings.`}
      />
    </Screen>
  )
}
