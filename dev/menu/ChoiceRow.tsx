import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Chip, Text } from '@/ui'

interface ChoiceRowProps<Value> {
  label: string
  values: readonly Value[]
  selectedValue: Value
  onSelect(value: Value): void
  formatValue?(value: Value): string
}

function formatName(value: string | null): string {
  return value === null ? 'Automatic' : value.charAt(0).toUpperCase() + value.slice(1)
}

export function ChoiceRow<Value extends string | null>({
  label,
  values,
  selectedValue,
  onSelect,
  formatValue = formatName,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <Text variant="labelMd" color="secondary">
        {label}
      </Text>
      <View style={styles.chips}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            size="medium"
            label={formatValue(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.xs },
}))
