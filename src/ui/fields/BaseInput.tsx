import type { ComponentProps, ReactElement, Ref } from 'react'
import { TextInput } from 'react-native'
import { StyleSheet, useUnistyles } from 'react-native-unistyles'
import type { TextVariant } from '../theme/typography'

export type InputProps = ComponentProps<typeof TextInput> & { ref?: Ref<TextInput> }

/** An unframed `TextInput` in the theme's type, caret and keyboard colours. */
export function BaseInput({
  variant = 'bodyMd',
  style,
  ...props
}: InputProps & { variant?: TextVariant }): ReactElement {
  const { theme, rt } = useUnistyles()
  return (
    <TextInput
      placeholderTextColor={theme.color.text.secondary}
      cursorColor={theme.color.control.accent}
      selectionColor={theme.color.control.selection}
      selectionHandleColor={theme.color.control.accent}
      keyboardAppearance={rt.themeName === 'dark' ? 'dark' : 'light'}
      style={[styles.input(variant, props.multiline ?? false), style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  input: (variant: TextVariant, isMultiline: boolean) => {
    // On iOS, `lineHeight` moves the text of a single-line input off centre.
    const { lineHeight, ...font } = theme.typography[variant]
    return {
      ...font,
      ...(isMultiline && { lineHeight }),
      color: theme.color.text.primary,
      paddingHorizontal: 0,
      paddingTop: 0,
      paddingBottom: 0,
      minWidth: 0,
      // The frame around the input shows the focus.
      outlineWidth: 0,
      outlineStyle: 'solid',
    }
  },
}))
