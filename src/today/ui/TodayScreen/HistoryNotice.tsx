import { useLingui } from '@lingui/react/macro'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSyncStatus } from '@/session'
import { ProgressRing, Text } from '@/ui'

/** Shows while a new device downloads the account's history. */
export function HistoryNotice(): ReactNode {
  const { t } = useLingui()
  const progress = useSyncStatus((status) => status.historyProgress)
  if (progress === null) return null
  const percent = Math.round(progress * 100)

  return (
    <View style={styles.row}>
      <ProgressRing size={20} progress={progress} strokeWidth={2.5} />
      <Text variant="bodySm" color="secondary" style={styles.text}>
        {t`Bringing your Journal to this phone: ${percent}%`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
  text: { flex: 1 },
}))
