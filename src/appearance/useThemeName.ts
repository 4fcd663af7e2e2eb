import { useSyncExternalStore } from 'react'
import { useColorScheme } from 'react-native'
import { useServices } from '@/services'
import type { ThemeName } from '@/ui'
import { isEvening } from '@domain/calendar'
import { useThemePreference } from './themePreference'

/** The evening theme replaces the light one from 18:00 to 04:59. */
export function useThemeName(): ThemeName {
  const { clock } = useServices()
  const [preference] = useThemePreference()
  const systemScheme = useColorScheme()
  const isEveningNow = useSyncExternalStore(clock.subscribe, () =>
    isEvening(clock.now(), clock.getTimeZone()),
  )
  if ((preference === 'system' ? systemScheme : preference) === 'dark') return 'dark'
  return isEveningNow ? 'evening' : 'light'
}
