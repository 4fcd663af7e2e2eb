import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Text } from '../text/Text'
import { BaseInput, type InputProps } from './BaseInput'
import { FieldError } from './FieldError'
import { FieldFrame } from './FieldFrame'
import { useFocusState } from './useFocusState'

interface TextFieldProps extends Omit<InputProps, 'style' | 'multiline'> {
  label: string
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean
  error?: string
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, focusHandlers] = useFocusState(props)
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="labelMd">{label}</Text>}
      <FieldFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        <BaseInput aria-label={label} style={styles.input} {...props} {...focusHandlers} />
      </FieldFrame>
      {error ? <FieldError message={error} /> : null}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: 6 },
  input: { flexGrow: 1, minHeight: theme.componentSize.minTouchTarget },
}))
