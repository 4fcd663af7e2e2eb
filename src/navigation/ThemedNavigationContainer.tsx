import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { useThemeColors } from '@/ui'

interface ThemedNavigationContainerProps {
  initialState?: InitialState
  children: ReactNode
}

export function ThemedNavigationContainer({
  initialState,
  children,
}: ThemedNavigationContainerProps): ReactElement {
  const background = useThemeColors().surface.screen
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  )
}
