import type { ReactElement } from 'react'
import { ActivityIndicator, Button, Text, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { relaunch } from './relaunch'

/** Shown before the app mounts, so it uses neither the app's providers nor its fonts. */
export function StartupStatus({ error }: { error: Error | null }): ReactElement {
  return (
    <View style={styles.screen}>
      {error ? (
        <>
          <Text style={styles.message}>
            {`The development build did not start: ${error.message}. Check that npm run dev is running.`}
          </Text>
          <Button title="Reload" onPress={() => relaunch()} />
        </>
      ) : (
        <ActivityIndicator aria-label="Starting" />
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: theme.space.md,
    padding: theme.space.screenGutter,
    backgroundColor: theme.color.surface.screen,
  },
  message: { color: theme.color.text.primary, textAlign: 'center' },
}))
