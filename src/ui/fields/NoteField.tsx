import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useState, type ReactElement } from 'react'
import { Platform, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { countGraphemes } from '@domain/text'
import { Text } from '../text/Text'
import { typography } from '../theme/typography'
import { BaseInput, type InputProps } from './BaseInput'
import { FieldError } from './FieldError'
import { FieldFrame } from './FieldFrame'
import { useFocusState } from './useFocusState'

/** The ascent plus the descent of Fraunces, in em. */
const FONT_HEIGHT_RATIO = 1.233
const HALF_LEADING =
  (typography.readerLg.lineHeight - typography.readerLg.fontSize * FONT_HEIGHT_RATIO) / 2
/** iOS centres the glyphs of a `Text` in the line box, and leaves a `TextInput`'s at its bottom. */
const STEM_OFFSET = Platform.OS === 'ios' ? HALF_LEADING : 0

interface NoteFieldProps extends Omit<InputProps, 'style' | 'multiline' | 'maxLength'> {
  /** The name that a screen reader speaks. */
  label: string
  value: string
  onChangeText: (text: string) => void
  /** In graphemes. Longer text is kept and shown as an error; the caller disables saving. */
  maxLength: number
  /** Drawn in the accent colour while `value` starts with it. The caller puts it in `value`. */
  stem?: string | null
  error?: string
  appearance?: 'card' | 'outline'
  /** The height of the empty text area. It grows with the text, and the screen scrolls. */
  minHeight?: number
}

export function NoteField({
  label,
  maxLength,
  stem,
  error,
  appearance = 'card',
  minHeight = 140,
  ...props
}: NoteFieldProps): ReactElement {
  const { t, i18n } = useLingui()
  const [isFocused, focusHandlers] = useFocusState(props)
  const [contentHeight, setContentHeight] = useState(0)
  const [isCaretInStem, setIsCaretInStem] = useState(false)

  const length = countGraphemes(props.value)
  const excessCount = length - maxLength
  const isOverLimit = excessCount > 0
  const errorMessage = isOverLimit
    ? t`${plural(excessCount, { one: '# character', other: '# characters' })} over the limit. Shorten it to save.`
    : error
  const stemText = stem?.trimEnd() ?? ''
  const isStemIntact = stemText !== '' && `${props.value} `.startsWith(`${stemText} `)

  return (
    <View style={styles.field}>
      <FieldFrame
        isFocused={isFocused}
        isInvalid={Boolean(errorMessage)}
        appearance={appearance}
        style={styles.frame}
      >
        <View>
          <BaseInput
            aria-label={label}
            variant="readerLg"
            multiline
            scrollEnabled={false}
            textAlignVertical="top"
            onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
            onSelectionChange={(event) =>
              setIsCaretInStem(event.nativeEvent.selection.start < stemText.length)
            }
            style={{ minHeight: Math.max(minHeight, contentHeight) }}
            {...props}
            {...focusHandlers}
          />
          {/* A controlled input has one colour, so an opaque copy covers its stem, except while the caret is there. */}
          {isStemIntact && !(isFocused && isCaretInStem) && (
            <View aria-hidden style={styles.stemOverlay}>
              <Text variant="readerLg" textBreakStrategy="simple">
                <Text variant="readerLg" color="accent" style={styles.stem}>
                  {stemText}
                </Text>
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color={isOverLimit ? 'error' : 'secondary'} align="right">
          {`${i18n.number(length)} / ${i18n.number(maxLength)}`}
        </Text>
      </FieldFrame>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  )
}

const styles = StyleSheet.create((theme, runtime) => ({
  field: { gap: 6 },
  frame: { gap: theme.space.xs, paddingVertical: theme.space.md },
  stemOverlay: {
    position: 'absolute',
    top: STEM_OFFSET * runtime.fontScale,
    right: 0,
    left: 0,
    pointerEvents: 'none',
  },
  stem: { backgroundColor: theme.color.surface.raised },
}))
