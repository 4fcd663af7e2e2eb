import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { TextLink } from '../controls/TextLink'
import { Reveal } from '../feedback/Reveal'
import { useAnnouncement } from '../feedback/useAnnouncement'
import { Text } from '../text/Text'
import { hideToast, runToastAction, useToastStore } from './toastStore'

const MESSAGE_DURATION_MS = 4000
const ACTION_DURATION_MS = 7000

/** Clears a footer with two buttons, or one button above the tab bar. */
const BOTTOM_OFFSET = 140

/** Renders the current toast. Mount it once, after the navigator. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast)
  const insets = useSafeAreaInsets()
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const timeout = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [toast])

  if (!toast) return null
  const { message, action } = toast

  return (
    <View style={styles.host(insets.bottom + BOTTOM_OFFSET)}>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Reveal key={message}>
          <View style={styles.toast}>
            <Text role="alert" variant="bodySm" color="onPrimary" style={styles.message}>
              {message}
            </Text>
            {action && <TextLink label={action.label} color="onPrimary" onPress={runToastAction} />}
          </View>
        </Reveal>
      </KeyboardStickyView>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  host: (bottom: number) => ({
    position: 'absolute',
    bottom,
    left: theme.space.screenGutter,
    right: theme.space.screenGutter,
    pointerEvents: 'box-none',
  }),
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    minHeight: 48,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.cornerRadius.md,
    backgroundColor: theme.color.control.primary,
    boxShadow: theme.shadow.card,
  },
  message: { flex: 1, paddingVertical: theme.space.sm },
}))
