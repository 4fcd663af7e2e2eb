import { useLingui } from '@lingui/react/macro'
import { useRecyclingState } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { truncateText } from '@domain/text'
import { Pressable, Text, type TextProps } from '@/ui'

const MAX_COLLAPSED_LINE_COUNT = 5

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
  const firstLines = text.split('\n', MAX_COLLAPSED_LINE_COUNT).join('\n')
  const collapsedText = truncateText(firstLines, maxGraphemes)
  if (collapsedText === text) return <Text {...textProps}>{text}</Text>

  return (
    <Pressable
      accessibilityRole="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.target}
    >
      <Text {...textProps}>
        {isExpanded ? text : collapsedText.trimEnd()}{' '}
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
