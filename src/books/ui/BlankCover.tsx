import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Icon } from '@/ui'
import { ROW_COVER_WIDTH } from './BookRow'

/** Marks a book whose plan has to be generated. */
export function BlankCover(): ReactElement {
  return (
    <View style={styles.cover}>
      <Icon name="plus" size={18} color="accent" />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  cover: {
    width: ROW_COVER_WIDTH,
    height: ROW_COVER_WIDTH * 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: theme.strokeWidth.divider,
    borderStyle: 'dashed',
    borderRadius: 3,
    borderColor: theme.color.control.accent,
  },
}))
