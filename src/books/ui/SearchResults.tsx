import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BookCover, Divider, SectionHeading, useAnnouncement } from '@/ui'
import type { Book, BookSearchResult } from '@domain/books'
import { BlankCover } from './BlankCover'
import { BookRow, ROW_COVER_WIDTH } from './BookRow'

interface SearchResultsProps {
  query: string
  result: BookSearchResult
  onOpenBook: (book: Book) => void
  /** Called when the user chooses `query` itself as the title. */
  onChooseQuery: () => void
}

export function SearchResults({
  query,
  result: { catalogBooks, generationCandidates },
  onOpenBook,
  onChooseQuery,
}: SearchResultsProps): ReactElement {
  const { t } = useLingui()
  const bookCount = catalogBooks.length + generationCandidates.length
  useAnnouncement(t`${plural(bookCount, { one: '# book', other: '# books' })} found`)

  function renderRow(book: Book, cover: ReactElement): ReactElement {
    return (
      <BookRow
        cover={cover}
        title={book.title}
        detail={book.author}
        query={query}
        onPress={() => onOpenBook(book)}
      />
    )
  }

  return (
    <View style={styles.sections}>
      {catalogBooks.length > 0 && (
        <View>
          <SectionHeading size="small" title={t`In the app`} detail={t`Ready to open`} />
          {catalogBooks.map((book, index) => (
            <Fragment key={book.id}>
              {index > 0 && <Divider />}
              {renderRow(book, <BookCover book={book} width={ROW_COVER_WIDTH} />)}
            </Fragment>
          ))}
        </View>
      )}
      <View>
        <SectionHeading size="small" title={t`Generate new`} detail={t`Takes about a minute`} />
        {generationCandidates.map((book) => (
          <Fragment key={book.id}>
            {renderRow(book, <BlankCover />)}
            <Divider />
          </Fragment>
        ))}
        <BookRow
          cover={<BlankCover />}
          title={t`“${query}”`}
          detail={t`Another book with this title`}
          onPress={onChooseQuery}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  sections: { gap: theme.space.lg },
}))
