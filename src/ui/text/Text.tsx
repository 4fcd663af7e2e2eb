import type { ComponentProps, ReactElement } from 'react'
import { Text as NativeText } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { getColor, type ColorName } from '../theme/themes'
import { typography, type TextVariant } from '../theme/typography'

type TextAlignment = 'auto' | 'center' | 'right'

export interface TextProps extends ComponentProps<typeof NativeText> {
  /** `reader*` is for the user's words, `mentor*` for the mentor's, the rest for the interface. */
  variant?: TextVariant
  color?: ColorName
  align?: TextAlignment
  isHeading?: boolean
  /** Sets a Fraunces variant in italic. */
  isItalic?: boolean
}

/** Display sizes grow less with the system font scale, so that a word still fits on a line. */
const DISPLAY_FONT_SIZE = 32
const MAX_DISPLAY_SCALE = 1.5
/** Descenders extend below a display size's line box, and Android clips text to its view. */
const DESCENDER_PADDING = 4

/** A nested `Text` inherits nothing: give it its own `variant` and `color`. */
export function Text({
  variant = 'bodyMd',
  color = 'primary',
  align = 'auto',
  isHeading = false,
  isItalic = false,
  style,
  ...props
}: TextProps): ReactElement {
  const isDisplaySize = typography[variant].fontSize >= DISPLAY_FONT_SIZE
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_SCALE : undefined}
      style={[styles.text(variant, color, align, isItalic), isDisplaySize && styles.display, style]}
      {...props}
    />
  )
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName, align: TextAlignment, isItalic: boolean) => ({
    ...theme.typography[variant],
    fontFamily: theme.typography[isItalic ? 'readerMd' : variant].fontFamily,
    color: getColor(theme.color, color),
    ...(align !== 'auto' && { textAlign: align }),
  }),
  display: { paddingBottom: DESCENDER_PADDING, marginBottom: -DESCENDER_PADDING },
}))
