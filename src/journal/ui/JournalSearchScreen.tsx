import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useDebounce } from 'use-debounce'
import type { RouteProps } from '@/routes'
import { Screen, SearchField, Text } from '@/ui'
import { getSearchWords } from '../operations/noteFilters'
import { SearchResults } from './SearchResults'

const DEBOUNCE_MS = 120
const MAX_QUERY_LENGTH = 200

export function JournalSearchScreen({ navigation }: RouteProps<'JournalSearch'>): ReactElement {
  const { t } = useLingui()
  const [text, setText] = useState('')
  const [searchQuery] = useDebounce(text, DEBOUNCE_MS)

  return (
    <Screen isScrollable={false} hasGutter={false}>
      <View style={styles.section}>
        <SearchField
          label={t`Search your notes`}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          onChangeText={setText}
          onCancel={navigation.goBack}
        />
      </View>
      {getSearchWords(searchQuery).length > 0 ? (
        <SearchResults searchQuery={searchQuery} />
      ) : (
        <Text variant="bodySm" color="secondary" style={styles.section}>
          {t`Type a word you remember writing. Search covers every book, seal note and practice.`}
        </Text>
      )}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingHorizontal: theme.space.screenGutter, paddingVertical: theme.space.xs },
}))
