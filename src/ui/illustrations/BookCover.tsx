import type { ReactElement } from 'react'
import { Text, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'
import { StyleSheet } from 'react-native-unistyles'
import type { Book } from '@domain/books'
import { getCoverDesign, getCoverInitial, getCoverTitleScale } from './coverDesign'
import { CoverPattern } from './CoverPattern'

const MIN_TITLED_WIDTH = 88

interface BookCoverProps {
  book: Pick<Book, 'id' | 'title' | 'author'>
  /** The height is 1.5 times this. Below 88 the cover shows only the title's initial. */
  width: number
}

/** A cover generated from the book's id. It is hidden from screen readers: label its control. */
export function BookCover({ book, width }: BookCoverProps): ReactElement {
  const { palette, pattern } = getCoverDesign(book.id)
  const hasTitle = width >= MIN_TITLED_WIDTH
  const titleSize = width * (hasTitle ? getCoverTitleScale(book.title) : 0.46)
  return (
    <View aria-hidden style={styles.cover(width, palette.fill)}>
      <Svg width={width} height={width * 1.5} viewBox="0 0 100 150">
        <CoverPattern pattern={pattern} palette={palette} />
        <Rect width={6} height={150} fill="#000000" opacity={0.2} />
        <Rect x={6} width={0.8} height={150} fill="#FFFFFF" opacity={0.16} />
      </Svg>
      <View style={styles.lettering(width)}>
        <Text
          allowFontScaling={false}
          numberOfLines={titleSize > width * 0.12 ? 3 : 4}
          style={styles.title(titleSize, palette.text)}
        >
          {hasTitle ? book.title : getCoverInitial(book.title)}
        </Text>
        {hasTitle && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.author(width * 0.082, palette.text)}
          >
            {book.author}
          </Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  cover: (width: number, backgroundColor: string) => ({
    width,
    height: width * 1.5,
    overflow: 'hidden',
    backgroundColor,
    boxShadow: theme.shadow.cover,
    borderTopLeftRadius: width * 0.02,
    borderBottomLeftRadius: width * 0.02,
    borderTopRightRadius: width * 0.055,
    borderBottomRightRadius: width * 0.055,
  }),
  lettering: (width: number) => ({
    position: 'absolute',
    top: width * 0.1,
    left: width * 0.14,
    right: width * 0.06,
    gap: width * 0.035,
  }),
  title: (fontSize: number, color: string) => ({
    fontFamily: theme.typography.titleMd.fontFamily,
    fontSize,
    lineHeight: fontSize * 1.14,
    letterSpacing: fontSize * -0.015,
    color,
  }),
  author: (fontSize: number, color: string) => ({
    fontFamily: theme.typography.labelSm.fontFamily,
    fontSize,
    lineHeight: fontSize * 1.3,
    color,
  }),
}))
