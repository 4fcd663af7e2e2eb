import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BookCover, Contour } from '@/ui'
import { findCatalogBook } from '@domain/books'

const HEIGHT = 148

/** In drawing order, so the last is in front. */
const COVERS = [
  { bookId: 'atomic-habits', width: 100, top: 28, offsetX: -100, rotation: '-8deg' },
  { bookId: 'deep-work', width: 100, top: 28, offsetX: 100, rotation: '8deg' },
  { bookId: 'meditations', width: 116, top: 0, offsetX: 0, rotation: '0deg' },
]

export function PaywallHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.contour}>
        <Contour size={440} ringCount={14} seed="paywall" isOnInverse />
      </View>
      {COVERS.map(({ bookId, width, top, offsetX, rotation }) => {
        const book = findCatalogBook(bookId)
        return (
          <View key={bookId} style={styles.cover(top, offsetX, rotation)}>
            {book && <BookCover book={book} width={width} />}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { height: HEIGHT, alignItems: 'center' },
  contour: { position: 'absolute', top: -20 },
  cover: (top: number, translateX: number, rotate: string) => ({
    position: 'absolute',
    top,
    transform: [{ translateX }, { rotate }],
  }),
})
