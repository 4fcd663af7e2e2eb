import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

interface StepIndicatorProps {
  /** Starts at 1. */
  current: number
  total: number
}

export function StepIndicator({ current, total }: StepIndicatorProps): ReactElement {
  const { t } = useLingui()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`Step ${current} of ${total}`}
      style={styles.row}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={styles.step(index < current)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: theme.space.xxs },
  step: (isReached: boolean) => ({
    flexShrink: 1,
    width: 24,
    height: 4,
    borderRadius: theme.cornerRadius.full,
    backgroundColor: isReached ? theme.color.control.accent : theme.color.stroke.divider,
  }),
}))
