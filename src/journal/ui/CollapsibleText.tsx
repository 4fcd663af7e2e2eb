import { useLingui } from '@lingui/react/macro'
import { useRecyclingState } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable, Text, type TextProps } from '@/ui'
import { collapseWhitespace, truncateText } from '@domain/text'

const MAX_SHORT_LINE_COUNT = 5

interface CollapsibleTextProps extends Pick<TextProps, 'variant' | 'color'> {
  text: string
  maxGraphemes: number
}

/** Shows the start of a long text, followed by More. The whole text is the control. */
export function CollapsibleText({
  text,
  maxGraphemes,
  ...textProps
}: CollapsibleTextProps): ReactElement {
  const { t } = useLingui()
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [text])
  const isShort =
    truncateText(text, maxGraphemes) === text && text.split('\n').length <= MAX_SHORT_LINE_COUNT
  if (isShort) return <Text {...textProps}>{text}</Text>

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      <Text {...textProps}>
        {isExpanded ? text : truncateText(collapseWhitespace(text), maxGraphemes)}{' '}
        <Text variant="labelMd" color="accent">
          {isExpanded ? t`Less` : t`More`}
        </Text>
      </Text>
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  target: { minHeight: theme.componentSize.minTouchTarget },
}))
