import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { Notice, SectionHeading, Text, TextField } from '@/ui'
import { type Book, createGeneratedBook } from '@domain/books'
import { isWithinLimit, SHORT_TEXT_LIMIT, truncateText } from '@domain/text'
import { BlankCover } from './BlankCover'
import { BookRow } from './BookRow'

/** Returns null while `title` or `author` is blank or over `SHORT_TEXT_LIMIT`. */
export function parseTypedBook(title: string, author: string): Book | null {
  const isValid = (text: string): boolean =>
    text.trim() !== '' && isWithinLimit(text.trim(), SHORT_TEXT_LIMIT)
  return isValid(title) && isValid(author) ? createGeneratedBook(title, author) : null
}

interface AuthorFormProps {
  title: string
  author: string
  /** Whether the user asked for the form, as opposed to a search without matches showing it. */
  isRequested: boolean
  onChangeAuthor: (author: string) => void
  onSubmit: () => void
}

export function AuthorForm({
  title,
  author,
  isRequested,
  onChangeAuthor,
  onSubmit,
}: AuthorFormProps): ReactElement {
  const { t } = useLingui()
  const maxLength = SHORT_TEXT_LIMIT.maxGraphemes

  if (!isWithinLimit(title, SHORT_TEXT_LIMIT)) {
    return <Notice kind="error" message={t`Keep the title to ${maxLength} characters.`} />
  }
  return (
    <View style={styles.form}>
      <Text variant="titleLg" isHeading>
        {isRequested ? t`Add your own book` : t`Not on our shelves yet`}
      </Text>
      <Text
        variant="bodySm"
        color="secondary"
      >{t`Tell us who wrote it and we will draft a plan from what is known of the book.`}</Text>
      <View style={styles.book}>
        <SectionHeading size="small" title={t`Generate new`} />
        <BookRow
          cover={<BlankCover />}
          title={title}
          detail={truncateText(author.trim(), maxLength) || t`Add the author to continue`}
        />
      </View>
      <TextField
        label={t`Author’s name`}
        isLabelHidden
        placeholder={t`Author’s name`}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isRequested}
        returnKeyType="go"
        value={author}
        error={
          isWithinLimit(author.trim(), SHORT_TEXT_LIMIT)
            ? undefined
            : t`Keep the name to ${maxLength} characters.`
        }
        onChangeText={onChangeAuthor}
        onSubmitEditing={onSubmit}
      />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  form: { gap: theme.space.xs, paddingTop: theme.space.xxs },
  book: { paddingTop: theme.space.md },
}))
