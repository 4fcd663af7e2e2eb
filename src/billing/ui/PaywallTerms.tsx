import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useServices } from '@/services'
import { Text, TextLink } from '@/ui'
import type { BillingPlan } from '@domain/records'
import { useOpenUrl } from './useOpenUrl'

interface PaywallTermsProps {
  plan: BillingPlan
  isRestoring: boolean
  isRestoreDisabled: boolean
  onRestore(): void
}

export function PaywallTerms({
  plan,
  isRestoring,
  isRestoreDisabled,
  onRestore,
}: PaywallTermsProps): ReactElement {
  const { t } = useLingui()
  const { privacyUrl, termsUrl } = useServices().configuration
  const openUrl = useOpenUrl()
  const linkProps = { color: 'primary', size: 'small' } as const
  return (
    <View>
      <Text variant="caption" color="secondary" align="center">
        {plan === 'yearly'
          ? t`Renews each year until you cancel in the store.`
          : t`Renews each month until you cancel in the store.`}
      </Text>
      <View style={styles.links}>
        <TextLink
          {...linkProps}
          label={isRestoring ? t`Restoring…` : t`Restore purchase`}
          isDisabled={isRestoreDisabled}
          onPress={onRestore}
        />
        <TextLink {...linkProps} role="link" label={t`Terms`} onPress={() => openUrl(termsUrl)} />
        <TextLink
          {...linkProps}
          role="link"
          label={t`Privacy`}
          onPress={() => openUrl(privacyUrl)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.space.xl,
  },
}))
