import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '../text/Text'

interface DividerProps {
  /** Text in the middle of the rule: "Today". */
  label?: string
  /** Draws the rule in the primary text colour. */
  isStrong?: boolean
}

export function Divider({ label, isStrong = false }: DividerProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.rule(isStrong)} />
      {label ? (
        <>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <View style={styles.rule(isStrong)} />
        </>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  rule: (isStrong: boolean) => ({
    flex: 1,
    height: theme.strokeWidth.divider,
    backgroundColor: isStrong ? theme.color.text.primary : theme.color.stroke.divider,
  }),
}))
