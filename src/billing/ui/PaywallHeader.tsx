import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BookCover, Contour } from '@/ui'
import { findCatalogBook } from '@domain/books'

const HEIGHT = 156

/** In drawing order, so the last is in front. */
const COVERS = [
  { bookId: 'the-war-of-art', width: 100, top: 36, offsetX: -100, rotation: '-8deg' },
  { bookId: 'on-the-shortness-of-life', width: 100, top: 36, offsetX: 100, rotation: '8deg' },
  { bookId: 'the-power-of-habit', width: 116, top: 8, offsetX: 0, rotation: '0deg' },
]

export function PaywallHeader(): ReactElement {
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.contour}>
        <Contour size={460} ringCount={12} innerRatio={0.55} seed="paywall" isOnInverse />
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
  contour: { position: 'absolute', top: -6 },
  cover: (top: number, translateX: number, rotate: string) => ({
    position: 'absolute',
    top,
    transform: [{ translateX }, { rotate }],
  }),
})
