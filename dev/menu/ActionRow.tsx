import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable, Text } from '@/ui'

interface ActionRowProps {
  actions: { label: string; onPress(): void }[]
}

export function ActionRow({ actions }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {actions.map(({ label, onPress }) => (
        <Pressable key={label} role="button" onPress={onPress} style={styles.action}>
          <Text variant="labelMd">{label}</Text>
        </Pressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs },
  action: {
    justifyContent: 'center',
    minHeight: theme.componentSize.minTouchTarget,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.cornerRadius.md,
    backgroundColor: theme.color.surface.sunken,
  },
}))
