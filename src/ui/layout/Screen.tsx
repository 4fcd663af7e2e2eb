import { StatusBar } from 'expo-status-bar'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { componentSize, space } from '../theme/layoutTokens'
import { NavigationBar, type NavigationBarProps } from './NavigationBar'

type Surface = 'screen' | 'sunken' | 'inverse'

const FILL = { flex: 1 }
const GROW = { flexGrow: 1 }

export interface ScreenProps {
  navigationBar?: NavigationBarProps
  /** Full-bleed content that scrolls with the body. Its surface extends under the status bar. */
  header?: ReactNode
  headerSurface?: Surface
  /** `inverse` also makes the status bar light. */
  background?: 'screen' | 'inverse'
  /** Decoration behind everything else, positioned by the caller. */
  backdrop?: ReactNode
  /** Fixed at the bottom, and above the keyboard while that is open. Children are 8 points apart. */
  footer?: ReactNode
  /** Pass false when the body is a list that scrolls by itself. */
  isScrollable?: boolean
  /** Pass false when the body sets its own horizontal padding. */
  hasGutter?: boolean
  /** The tab bar under the screen covers the bottom inset. */
  isTab?: boolean
  /** Styles the body, which fills the free height: use it for `gap` or `justifyContent`. */
  contentStyle?: StyleProp<ViewStyle>
  testID?: string
  children?: ReactNode
}

/** The layout of every screen. */
export function Screen({
  navigationBar,
  header,
  headerSurface = 'sunken',
  background = 'screen',
  backdrop,
  footer,
  isScrollable = true,
  hasGutter = true,
  isTab = false,
  contentStyle,
  testID,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const topSurface = header ? headerSurface : background
  const bottomInset = isTab ? 0 : insets.bottom
  const footerPadding = Math.max(bottomInset + space.xs, space.sm)
  const tabBarHeight = isTab ? componentSize.tabBarHeight + insets.bottom : 0
  // The keyboard covers the tab bar and the bottom inset, so the footer rises by that much less.
  const coveredHeight = tabBarHeight + footerPadding - space.sm
  const bodyInset = footer ? 0 : bottomInset

  const body = (
    <>
      {header ? <View style={styles.header(headerSurface)}>{header}</View> : null}
      <View
        style={[
          isScrollable ? styles.scrollingBody(bodyInset) : styles.fixedBody(bodyInset),
          hasGutter && styles.gutter,
          contentStyle,
        ]}
      >
        {children}
      </View>
    </>
  )
  const footerView = footer ? (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={styles.footer(background, footerPadding)}
    >
      {footer}
    </View>
  ) : null

  return (
    <View testID={testID} style={styles.screen(background)}>
      {topSurface === 'inverse' && <StatusBar style="light" />}
      {backdrop ? (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      ) : null}
      <View
        style={[
          { paddingTop: Math.max(insets.top, space.xs) },
          Boolean(header) && styles.header(headerSurface),
        ]}
      >
        {navigationBar && (
          <NavigationBar isOnInverse={topSurface === 'inverse'} {...navigationBar} />
        )}
      </View>
      {isScrollable ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={Math.max(footerHeight - footerPadding, 0) + space.xxxl}
            bounces={!header}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            style={FILL}
            contentContainerStyle={GROW}
          >
            {body}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: coveredHeight }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? space.sm - footerPadding : 0}
          style={FILL}
        >
          {body}
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  screen: (surface: Surface) => ({
    flex: 1,
    overflow: 'hidden',
    backgroundColor: theme.color.surface[surface],
  }),
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  header: (surface: Surface) => ({
    overflow: 'hidden',
    backgroundColor: theme.color.surface[surface],
  }),
  scrollingBody: (inset: number) => ({ flexGrow: 1, paddingBottom: theme.space.md + inset }),
  fixedBody: (inset: number) => ({ flex: 1, paddingBottom: inset }),
  gutter: { paddingHorizontal: theme.space.screenGutter },
  footer: (surface: Surface, paddingBottom: number) => ({
    gap: theme.space.xs,
    paddingTop: theme.space.sm,
    paddingBottom,
    paddingHorizontal: theme.space.screenGutter,
    backgroundColor: theme.color.surface[surface],
  }),
}))
