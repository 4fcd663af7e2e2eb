import { type ReactElement, useState } from 'react'
import { Modal, Pressable, View } from 'react-native'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { StyleSheet } from 'react-native-unistyles'
import { IntlProvider } from '@/intl'
import type { DevEnvironment } from '../app/createDevEnvironment'
import { MenuScreen } from './MenuScreen'

export function DevMenu({ environment }: { environment: DevEnvironment }): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = (): void => setIsOpen(false)

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={styles.handleTarget}
      >
        <View style={styles.handle} />
      </Pressable>
      <Modal
        visible={isOpen}
        animationType="slide"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeMenu}
      >
        {/* The menu is outside the app's tree, so it needs its own providers. */}
        <SafeAreaProvider>
          <KeyboardProvider>
            <IntlProvider>
              <MenuScreen services={environment.services} onClose={closeMenu} />
            </IntlProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </Modal>
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  // It stays inside the screen's gutter, so that it covers none of the app's controls.
  handleTarget: {
    position: 'absolute',
    top: '30%',
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    width: theme.space.screenGutter,
    height: theme.componentSize.buttonHeight,
  },
  handle: {
    width: theme.space.xs,
    height: theme.space.xxxl,
    borderTopLeftRadius: theme.cornerRadius.sm,
    borderBottomLeftRadius: theme.cornerRadius.sm,
    backgroundColor: theme.color.stroke.control,
    opacity: 0.5,
  },
}))
