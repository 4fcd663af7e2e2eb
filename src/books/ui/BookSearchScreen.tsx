import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { Keyboard, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useDebounce } from 'use-debounce'
import { OfflineNotice } from '@/feedback'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { Button, Screen, SearchField, Text, TextLink } from '@/ui'
import { MIN_QUERY_LENGTH, searchBooks } from '@domain/books'
import { plansQuery } from '../operations/listPlans'
import { AuthorForm, parseTypedBook } from './AuthorForm'
import { GoalShelves } from './GoalShelves'
import { SearchResults } from './SearchResults'
import { useOpenBook } from './useOpenBook'
import { YourBooksSheet } from './YourBooksSheet'

const SEARCH_DEBOUNCE_MS = 250

export function BookSearchScreen({ navigation }: RouteProps<'BookSearch'>): ReactElement {
  const { t } = useLingui()
  const { data: plans } = useQuery(plansQuery(useSession()))
  const openBook = useOpenBook()
  const [text, setText] = useState('')
  const [author, setAuthor] = useState('')
  const [isSearching, setIsSearching] = useState(false)
  const [isFormRequested, setIsFormRequested] = useState(false)
  const [isLibraryOpen, setIsLibraryOpen] = useState(false)
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS)

  const result = searchBooks(query)
  const hasQuery = text !== '' && query.length >= MIN_QUERY_LENGTH
  const hasMatches = result.catalogBooks.length + result.generationCandidates.length > 0
  const isFormShown = hasQuery && (isFormRequested || !hasMatches)
  const typedBook = parseTypedBook(text, author)

  function changeText(nextText: string): void {
    setText(nextText)
    setIsFormRequested(false)
  }

  function cancelSearch(): void {
    Keyboard.dismiss()
    changeText('')
    setAuthor('')
    setIsSearching(false)
  }

  function openTypedBook(): void {
    if (typedBook) openBook(typedBook)
  }

  if (!plans) return <Screen />
  const hasPlans = plans.length > 0
  const navigationBar = {
    onBack: navigation.goBack,
    action: hasPlans && (
      <TextLink label={t`Your books`} color="primary" onPress={() => setIsLibraryOpen(true)} />
    ),
  }

  return (
    <Screen
      navigationBar={isSearching ? undefined : navigationBar}
      contentStyle={styles.content}
      footer={
        isFormShown && (
          <Button label={t`Continue`} isDisabled={!typedBook} onPress={openTypedBook} />
        )
      }
    >
      {!isSearching && (
        <Text variant="displayMd" isHeading>
          {hasPlans ? t`Which book will you live next?` : t`Which book will you live first?`}
        </Text>
      )}
      <View style={styles.field}>
        <SearchField
          label={t`Title or author`}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsSearching(true)}
          onCancel={isSearching ? cancelSearch : undefined}
        />
      </View>
      <OfflineNotice message={t`You can browse, but starting a book needs a connection.`} />
      {!hasQuery && <GoalShelves onOpenBook={openBook} />}
      {hasQuery && !isFormShown && (
        <SearchResults
          query={query}
          result={result}
          onOpenBook={openBook}
          onChooseQuery={() => setIsFormRequested(true)}
        />
      )}
      {isFormShown && (
        <AuthorForm
          title={query}
          author={author}
          isRequested={isFormRequested}
          onChangeAuthor={setAuthor}
          onSubmit={openTypedBook}
        />
      )}
      {!isFormShown && (
        <Text
          variant="caption"
          color="secondary"
          align="center"
        >{t`Heartwood is not affiliated with these books’ authors or publishers.`}</Text>
      )}
      <YourBooksSheet
        isOpen={isLibraryOpen}
        onClose={() => setIsLibraryOpen(false)}
        onOpenPlan={(planId) => navigation.navigate('Plan', { planId })}
      />
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.lg },
  field: { paddingVertical: theme.space.xxs / 2 },
}))
