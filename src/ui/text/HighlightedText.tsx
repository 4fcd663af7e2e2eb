import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Text, type TextProps } from './Text'

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string
  /** UTF-16 offsets into `text`, with `end` exclusive. They may overlap and be in any order. */
  ranges: readonly { start: number; end: number }[]
  /** Adds the accent tint behind each range. */
  isTinted?: boolean
}

export function HighlightedText({
  text,
  ranges,
  isTinted = false,
  ...props
}: HighlightedTextProps): ReactElement {
  const segments: ReactNode[] = []
  let offset = 0
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const start = Math.max(range.start, offset)
    if (range.end <= start) continue
    segments.push(
      text.slice(offset, start),
      <Text key={start} variant={props.variant} color="accent" style={isTinted && styles.tint}>
        {text.slice(start, range.end)}
      </Text>,
    )
    offset = range.end
  }
  return (
    <Text {...props}>
      {segments}
      {text.slice(offset)}
    </Text>
  )
}

const styles = StyleSheet.create((theme) => ({
  tint: { backgroundColor: theme.color.surface.accent },
}))
