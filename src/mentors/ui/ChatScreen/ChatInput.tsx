import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BaseInput, Text } from '@/ui'

const MAX_LINE_COUNT = 5
const MAX_FONT_SCALE = 1.5

export type ChatInputAppearance = 'default' | 'invalid' | 'blocked'

interface ChatInputProps {
  label: string
  value: string
  placeholder: string
  appearance: ChatInputAppearance
  isEditable: boolean
  onChangeText: (text: string) => void
}

/** Grows with its text to `MAX_LINE_COUNT` lines, then scrolls. */
export function ChatInput({
  label,
  appearance,
  isEditable,
  ...props
}: ChatInputProps): ReactElement {
  const variant = props.value === '' ? 'bodyMd' : 'readerMd'
  return (
    <View style={styles.frame(appearance)}>
      <View>
        {/* An invisible copy sets the height. The zero-width space keeps a trailing empty line. */}
        <Text
          aria-hidden
          variant={variant}
          numberOfLines={MAX_LINE_COUNT}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.sizer}
        >
          {`${props.value || props.placeholder}\u200B`}
        </Text>
        <BaseInput
          aria-label={label}
          aria-disabled={!isEditable}
          editable={isEditable}
          variant={variant}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical="top"
          style={styles.input}
          {...props}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => {
  const borderColors: Record<ChatInputAppearance, string> = {
    default: theme.color.stroke.control,
    invalid: theme.color.text.error,
    blocked: theme.color.surface.sunken,
  }
  return {
    frame: (appearance: ChatInputAppearance) => ({
      flex: 1,
      justifyContent: 'center',
      minHeight: theme.componentSize.fieldHeight,
      paddingVertical: theme.space.xxs / 2,
      paddingHorizontal: theme.space.lg,
      borderWidth: theme.strokeWidth.divider,
      borderColor: borderColors[appearance],
      borderRadius: theme.componentSize.fieldHeight / 2,
      backgroundColor: theme.color.surface[appearance === 'blocked' ? 'sunken' : 'raised'],
    }),
    // The padding is inside the input, which makes it a 44-point target.
    sizer: { opacity: 0, marginVertical: theme.space.xs + 2 },
    input: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      paddingTop: theme.space.xs + 2,
      paddingBottom: theme.space.xs + 2,
    },
  }
})
