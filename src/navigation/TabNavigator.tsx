import { useLingui } from '@lingui/react/macro'
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { JournalScreen } from '@/journal'
import { MentorUnlockSheet } from '@/mentors'
import { ManifestScreen } from '@/practices'
import type { TabRoutes } from '@/routes'
import { StatsScreen } from '@/stats'
import { TodayScreen } from '@/today'
import { type IconName, TabBar } from '@/ui'
import { renderScreenBoundary } from './ScreenBoundary'

const Tab = createBottomTabNavigator<TabRoutes>()

function NavigatorTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useLingui()
  const tabs: Record<keyof TabRoutes, { label: string; icon: IconName }> = {
    Today: { label: t`Today`, icon: 'sun' },
    Journal: { label: t`Journal`, icon: 'book-open' },
    Manifest: { label: t`Manifest`, icon: 'bookmark' },
    Stats: { label: t`Stats`, icon: 'bar-chart-2' },
  }
  const items = state.routes.map((route, index) => ({
    ...tabs[route.name as keyof TabRoutes],
    key: route.key,
    isSelected: index === state.index,
    onPress() {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
      navigation.navigate(route.name)
    },
  }))
  return <TabBar items={items} />
}

export function TabNavigator(): ReactElement {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenBoundary}
        tabBar={(props) => <NavigatorTabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Journal" component={JournalScreen} />
        <Tab.Screen name="Manifest" component={ManifestScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
      </Tab.Navigator>
      <MentorUnlockSheet />
    </>
  )
}
