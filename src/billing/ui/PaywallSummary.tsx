import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, type IconName, Text } from '@/ui'

function Benefit({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View style={styles.benefit}>
      <Icon name={icon} size={18} color="accent" />
      <Text style={styles.benefitLabel}>{label}</Text>
    </View>
  )
}

/** The headline, and what the paid tier includes. */
export function PaywallSummary({ title, detail }: { title: string; detail: string }): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.summary}>
      <View>
        <Text variant="labelMd" color="accent">{t`Heartwood Plus`}</Text>
        <Text variant="displayMd" isHeading>
          {title}
        </Text>
        <Text variant="bodySm" color="secondary">
          {detail}
        </Text>
      </View>
      <View style={styles.benefits}>
        <Benefit icon="book" label={t`Unlimited books`} />
        <Benefit icon="layers" label={t`A second chapter, three days a week`} />
        <Benefit icon="message-circle" label={t`50 mentor messages a day`} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.space.sm },
  benefits: { gap: theme.space.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  benefitLabel: { flex: 1 },
}))
