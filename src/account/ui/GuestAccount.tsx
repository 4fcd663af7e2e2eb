import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { IdentityProviderName } from '@/services'
import { useSession } from '@/session'
import { playHaptic, showToast, Text } from '@/ui'
import { linkIdentity } from '../operations/linkIdentity'
import { FailureNotice } from './FailureNotice'
import { ProviderButtons } from './ProviderButtons'
import { SwitchAccountSheet } from './SwitchAccountSheet'
import { useAccountMutation } from './useAccountMutation'

export function GuestAccount(): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const [conflictingProvider, setConflictingProvider] = useState<IdentityProviderName | null>(null)
  const mutation = useAccountMutation(
    (provider: IdentityProviderName) => linkIdentity(session, provider),
    (outcome, provider) => {
      if (outcome === 'credentialInUse') setConflictingProvider(provider)
      if (outcome !== 'linked') return
      playHaptic('success')
      showToast({ message: t`You’re signed in. Your progress is kept.` })
    },
  )

  return (
    <View style={styles.container}>
      <Text variant="bodySm" color="secondary" style={styles.description}>
        {t`You are a guest. Sign in to keep your progress on any phone.`}
      </Text>
      <FailureNotice error={mutation.error} />
      <ProviderButtons mutation={mutation} />
      <SwitchAccountSheet
        provider={conflictingProvider}
        onClose={() => setConflictingProvider(null)}
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.space.xs },
  description: { marginBottom: theme.space.xxs },
}))
