import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'

export function StoryFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.frame}>{children}</View>
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    flex: 1,
    padding: theme.space.screenGutter,
    backgroundColor: theme.color.surface.screen,
  },
}))
