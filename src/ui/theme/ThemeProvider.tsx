import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { StyleSheet, UnistylesRuntime } from 'react-native-unistyles'
import { motion } from './motion'
import { themes, type ThemeName } from './themes'

const HALF_FADE_MS = motion.durationMs.themeChange / 2

interface ThemeProviderProps {
  themeName: ThemeName
  children: ReactNode
}

/** Applies `themeName`. A change fades through the new screen colour and switches halfway. */
export function ThemeProvider({ themeName, children }: ThemeProviderProps): ReactElement {
  const [appliedName, setAppliedName] = useState(themeName)
  const overlayOpacity = useSharedValue(0)
  const overlayStyle = useAnimatedStyle(() => ({ opacity: overlayOpacity.get() }))

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(appliedName)
    void setBackgroundColorAsync(themes[appliedName].color.surface.screen)
  }, [appliedName])

  useEffect(() => {
    const isChanging = themeName !== appliedName
    overlayOpacity.set(
      withTiming(isChanging ? 1 : 0, { duration: HALF_FADE_MS, reduceMotion: ReduceMotion.Never }),
    )
    if (!isChanging) return
    const timeout = setTimeout(() => setAppliedName(themeName), HALF_FADE_MS)
    return () => clearTimeout(timeout)
  }, [themeName, appliedName, overlayOpacity])

  return (
    <View style={styles.root}>
      <StatusBar style={appliedName === 'dark' ? 'light' : 'dark'} />
      {children}
      <View style={styles.overlay}>
        <Animated.View
          testID="theme-overlay"
          style={[
            { flex: 1, backgroundColor: themes[themeName].color.surface.screen },
            overlayStyle,
          ]}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  // A page that slides in from outside the screen must not enlarge the layout.
  root: { flex: 1, overflow: 'hidden', backgroundColor: theme.color.surface.screen },
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
}))
