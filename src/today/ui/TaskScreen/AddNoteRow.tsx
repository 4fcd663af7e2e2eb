import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Pressable, Text } from '@/ui'

export function AddNoteRow({
  label,
  onPress,
}: {
  label: string
  onPress: () => void
}): ReactElement {
  return (
    <Pressable
      accessibilityRole="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Icon name="edit-2" size={18} color="secondary" />
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.componentSize.minTouchTarget,
    paddingHorizontal: theme.space.md,
  },
  label: { flex: 1 },
}))
