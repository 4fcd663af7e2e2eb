import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BookCover, RingBlob, Stamp } from '@/ui'
import type { Book } from '@domain/books'

interface GroupIconProps {
  book: Book | null
  isSeal: boolean
  width: number
}

/** A book's cover, the seal, or the mark of a practice. Each takes the space of a cover. */
export function GroupIcon({ book, isSeal, width }: GroupIconProps): ReactElement {
  if (book) return <BookCover book={book} width={width} />
  return (
    <View aria-hidden style={styles.frame(width)}>
      {isSeal ? <Stamp size={width} /> : <RingBlob size={width} icon="bookmark" />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: (width: number) => ({ height: width * 1.5, justifyContent: 'center' }),
})
