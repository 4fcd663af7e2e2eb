import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { Pressable } from '../controls/Pressable'
import { Icon, type IconName } from '../text/Icon'
import { Text } from '../text/Text'

export interface TabBarItem {
  key: string
  label: string
  icon: IconName
  isSelected: boolean
  onPress: () => void
}

/** The bar's look, with the bottom inset. The navigator supplies the items. */
export function TabBar({ items }: { items: readonly TabBarItem[] }): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View role="tablist" style={styles.bar(insets.bottom)}>
      {items.map(({ key, label, icon, isSelected, onPress }) => {
        const color = isSelected ? 'accent' : 'secondary'
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onPress()}
            style={styles.tab}
          >
            <Icon name={icon} size={23} color={color} />
            <Text
              variant={isSelected ? 'labelSm' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  bar: (bottomInset: number) => ({
    flexDirection: 'row',
    paddingHorizontal: theme.space.sm,
    paddingBottom: Math.max(bottomInset, theme.space.xxs),
    borderTopWidth: theme.strokeWidth.divider,
    borderTopColor: theme.color.stroke.divider,
    backgroundColor: theme.color.surface.screen,
  }),
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
    minHeight: theme.componentSize.tabBarHeight,
    paddingTop: 7,
  },
}))
