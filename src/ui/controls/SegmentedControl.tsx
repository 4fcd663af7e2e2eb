import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '../text/Text'
import { Pressable } from './Pressable'

interface SegmentedControlProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target(options.length)}
          >
            <View style={styles.segment(isSelected)}>
              <Text
                variant={isSelected ? 'labelMd' : 'bodySm'}
                color={isSelected ? 'primary' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

const SEGMENT_INSET = 2

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: theme.cornerRadius.md,
    backgroundColor: theme.color.surface.sunken,
  },
  // A label that exceeds its equal share moves the later segments to a new row.
  target: (optionCount: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    minWidth: `${Math.floor(100 / optionCount)}%` as const,
    minHeight: theme.componentSize.minTouchTarget,
    padding: SEGMENT_INSET,
  }),
  segment: (isSelected: boolean) => ({
    flexGrow: 1,
    justifyContent: 'center',
    padding: theme.space.xxs,
    borderRadius: theme.cornerRadius.md - SEGMENT_INSET,
    ...(isSelected && {
      backgroundColor: theme.color.control.segment,
      boxShadow: theme.shadow.control,
    }),
  }),
}))
