import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { IconButton } from '../controls/IconButton'
import { TextLink } from '../controls/TextLink'
import { Icon } from '../text/Icon'
import { BaseInput, type InputProps } from './BaseInput'
import { FieldFrame } from './FieldFrame'
import { useFocusState } from './useFocusState'

interface SearchFieldProps extends Omit<InputProps, 'style' | 'multiline'> {
  /** The name that a screen reader speaks, and the default placeholder. */
  label: string
  value: string
  onChangeText: (text: string) => void
  /** Shows Cancel beside the field. */
  onCancel?: () => void
}

export function SearchField({ label, onCancel, ...props }: SearchFieldProps): ReactElement {
  const { t } = useLingui()
  const [isFocused, focusHandlers] = useFocusState(props)
  return (
    <View style={styles.row}>
      <FieldFrame isFocused={isFocused} style={styles.frame}>
        <Icon name="search" size={20} color="secondary" />
        <BaseInput
          role="searchbox"
          aria-label={label}
          placeholder={label}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
          {...props}
          {...focusHandlers}
        />
        {props.value !== '' && (
          <View style={styles.clear}>
            <IconButton
              icon="x-circle"
              iconSize={20}
              color="secondary"
              label={t`Clear search`}
              onPress={() => props.onChangeText('')}
            />
          </View>
        )}
      </FieldFrame>
      {onCancel && <TextLink label={t`Cancel`} color="primary" onPress={onCancel} />}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  frame: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  input: { flex: 1, minHeight: theme.componentSize.minTouchTarget },
  clear: { marginHorizontal: -theme.space.sm },
}))
