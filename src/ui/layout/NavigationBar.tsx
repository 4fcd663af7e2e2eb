import { useLingui } from '@lingui/react/macro'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { IconButton } from '../controls/IconButton'
import { StepIndicator } from '../progress/StepIndicator'
import { Text } from '../text/Text'

export interface NavigationBarProps {
  onBack?: () => void
  onClose?: () => void
  /** The screen's heading, centred: "Settings". */
  title?: string
  /** A small centred line of context: "Atomic Habits · Chapter 4". */
  caption?: string
  /** `current` starts at 1. */
  steps?: { current: number; total: number }
  /** Left-aligned content after the back button, in place of a centred title. */
  content?: ReactNode
  /** A `TextLink` or an `IconButton` at the right. */
  action?: ReactNode
  hasDivider?: boolean
  isOnInverse?: boolean
}

export function NavigationBar({
  onBack,
  onClose,
  title,
  caption,
  steps,
  content,
  action,
  hasDivider = false,
  isOnInverse = false,
}: NavigationBarProps): ReactElement {
  const { t } = useLingui()
  const color = isOnInverse ? 'onInverse' : 'primary'
  const hasSideColumns = !content
  return (
    <View style={styles.bar(hasDivider)}>
      <View style={styles.side(hasSideColumns, 'flex-start')}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            iconSize={24}
            color={color}
            label={t`Back`}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon="x" iconSize={24} color={color} label={t`Close`} onPress={onClose} />
        )}
      </View>
      <View style={content ? styles.content : styles.center}>
        {content}
        {title ? (
          <Text variant="titleMd" color={color} align="center" isHeading>
            {title}
          </Text>
        ) : null}
        {caption ? (
          <Text
            variant="caption"
            color={isOnInverse ? 'onInverseSecondary' : 'secondary'}
            align="center"
            numberOfLines={2}
          >
            {caption}
          </Text>
        ) : null}
        {steps && <StepIndicator {...steps} />}
      </View>
      <View style={styles.side(hasSideColumns, 'flex-end')}>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  bar: (hasDivider: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.componentSize.navigationBarHeight,
    paddingHorizontal: theme.space.sm,
    ...(hasDivider && {
      paddingVertical: theme.space.xs,
      borderBottomWidth: theme.strokeWidth.divider,
      borderBottomColor: theme.color.stroke.divider,
    }),
  }),
  side: (isColumn: boolean, justifyContent: 'flex-start' | 'flex-end') => ({
    flexDirection: 'row',
    justifyContent,
    ...(isColumn && { flex: 1, minWidth: theme.componentSize.minTouchTarget + theme.space.sm }),
  }),
  center: { flexShrink: 1, alignItems: 'center' },
  content: { flex: 1, paddingHorizontal: theme.space.xs },
  action: { flexShrink: 1, paddingRight: theme.space.sm },
}))
