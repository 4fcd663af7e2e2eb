import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '@/ui'

export const STEP_COUNT = 3

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="displayMd" isHeading style={styles.title}>
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: theme.space.sm, paddingVertical: theme.space.lg },
  title: { maxWidth: 280 },
}))
