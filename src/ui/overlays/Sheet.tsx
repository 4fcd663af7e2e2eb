import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useLingui } from '@lingui/react/macro'
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { Keyboard, Modal, Pressable, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { useTimedValue } from '../feedback/useTimedValue'
import { Text } from '../text/Text'
import { cornerRadius, space } from '../theme/layoutTokens'
import { motion } from '../theme/motion'
import { useThemeColors } from '../theme/useThemeColors'
import { createSheetGroup, SheetGroupContext, useSheetPresence } from './useSheetPresence'

const FILL = { flex: 1 }
const SLIDE = { duration: motion.durationMs.transition, easing: motion.easing.standard }

export interface SheetProps {
  isOpen: boolean
  /** Called on a drag down, a tap on the scrim and Android's back. Set `isOpen` to false in it. */
  onClose: () => void
  /** Pass false while the sheet must stay open, such as during a deletion. */
  isDismissible?: boolean
  title?: string
  message?: string
  /** Buttons after the content, 8 points apart. */
  actions?: ReactNode
  children?: ReactNode
}

/**
 * A bottom sheet that is sized to its content and scrolls when that is taller than the screen.
 * It renders in a `Modal`, not in a portal, so its content keeps the caller's contexts.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isMounted, isVisible } = useSheetPresence(props.isOpen)
  const [nestedSheetGroup] = useState(createSheetGroup)
  // The last open content stays while the sheet slides out, even if the caller has cleared its data.
  const [openProps, setOpenProps] = useState(props)
  if (props.isOpen && props !== openProps) setOpenProps(props)
  if (!isMounted) return null

  return (
    <SheetGroupContext value={nestedSheetGroup}>
      <SheetModal {...openProps} isOpen={isVisible} />
    </SheetGroupContext>
  )
}

function SheetModal({
  isOpen,
  onClose,
  isDismissible = true,
  title,
  message,
  actions,
  children,
}: SheetProps): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const insets = useSafeAreaInsets()
  const sheetRef = useRef<BottomSheet>(null)
  const scrimOpacity = useTimedValue(isOpen ? 1 : 0, motion.durationMs.transition, 0)
  const scrimStyle = useAnimatedStyle(() => ({ opacity: scrimOpacity.get() }))

  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    if (isOpen) sheetRef.current?.expand()
    else sheetRef.current?.close()
  }, [isOpen])

  function requestClose(): void {
    if (isOpen && isDismissible) onClose()
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={FILL}>
        <View style={styles.scrimLayer}>
          <Animated.View style={[FILL, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={t`Dismiss`}
              onPress={requestClose}
              style={styles.scrim}
            />
          </Animated.View>
        </View>
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={FILL}>
          <View style={styles.sheetLayer}>
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              animationConfigs={SLIDE}
              enablePanDownToClose={isDismissible}
              topInset={insets.top + space.xs}
              handleComponent={SheetHandle}
              backgroundComponent={null}
              style={{
                overflow: 'hidden',
                borderTopLeftRadius: cornerRadius.lg,
                borderTopRightRadius: cornerRadius.lg,
                backgroundColor: colors.surface.screen,
              }}
              onClose={requestClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  aria-hidden={!isOpen}
                  onAccessibilityEscape={requestClose}
                  style={styles.content(insets.bottom, isOpen)}
                >
                  {title ? (
                    <Text variant="titleLg" isHeading>
                      {title}
                    </Text>
                  ) : null}
                  {message ? <Text color="secondary">{message}</Text> : null}
                  {children}
                  {actions ? <View style={styles.actions}>{actions}</View> : null}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

function SheetHandle(): ReactElement {
  return <View style={styles.handle} />
}

const styles = StyleSheet.create((theme) => ({
  scrimLayer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  scrim: { flex: 1, backgroundColor: theme.color.surface.scrim },
  sheetLayer: { flex: 1, pointerEvents: 'box-none' },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: theme.space.xs,
    borderRadius: theme.cornerRadius.full,
    backgroundColor: theme.color.stroke.divider,
  },
  content: (bottomInset: number, isOpen: boolean) => ({
    gap: theme.space.xs,
    paddingTop: theme.space.sm,
    paddingHorizontal: theme.space.xl,
    paddingBottom: Math.max(bottomInset + theme.space.xs, theme.space.xl),
    pointerEvents: isOpen ? 'auto' : 'none',
  }),
  actions: { gap: theme.space.xs, paddingTop: theme.space.md },
}))
