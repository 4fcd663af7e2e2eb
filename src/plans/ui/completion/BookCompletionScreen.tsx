import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { BookRow, useOpenBook } from '@/books'
import { formatDayAndMonth } from '@/intl'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import {
  BookCover,
  Button,
  Contour,
  Divider,
  Reveal,
  Screen,
  Seal,
  SectionHeading,
  Text,
} from '@/ui'
import type { Note } from '@domain/records'
import { bookCompletionQuery } from '../../operations/getBookCompletion'

export function BookCompletionScreen({
  navigation,
  route,
}: RouteProps<'BookCompletion'>): ReactElement {
  const { t } = useLingui()
  const openBook = useOpenBook()
  const { data: completion } = useQuery(bookCompletionQuery(useSession(), route.params.planId))

  if (!completion) return <Screen />
  const { plan, dayCount, completedTaskCount, noteCount, firstNote, lastNote, suggestedBook } =
    completion
  const { book, chapterCount } = plan
  const { title } = book

  return (
    <Screen
      navigationBar={{ onClose: navigation.goBack }}
      contentStyle={styles.content}
      footer={
        <View>
          <Button label={t`Choose the next book`} onPress={() => navigation.popTo('BookSearch')} />
          <Button
            variant="text"
            label={t`Read my notes`}
            onPress={() => navigation.popTo('Tabs', { screen: 'Journal' })}
          />
        </View>
      }
    >
      <View style={styles.introduction}>
        <Contour size={264} ringCount={Math.min(chapterCount, 12)} innerRatio={0.58}>
          <View>
            <BookCover book={book} width={88} />
            <View style={styles.seal}>
              <Reveal effect="spring">
                <Seal size={62} ringCount={4} />
              </Reveal>
            </View>
          </View>
        </Contour>
        <Text variant="titleLg" align="center" isHeading>{t`You lived the whole book`}</Text>
        <Text color="secondary" align="center">
          {t`${title}, in ${plural(chapterCount, { one: '# chapter', other: '# chapters' })}.`}
        </Text>
      </View>
      <View style={styles.totals}>
        <Total count={dayCount} unit={plural(dayCount, { one: 'day', other: 'days' })} />
        <Total
          count={completedTaskCount}
          unit={plural(completedTaskCount, { one: 'task', other: 'tasks' })}
        />
        <Total count={noteCount} unit={plural(noteCount, { one: 'note', other: 'notes' })} />
      </View>
      {firstNote && <NoteQuote label={t`Your first note`} note={firstNote} />}
      {lastNote && <NoteQuote label={t`Your last note`} note={lastNote} />}
      {suggestedBook && (
        <View style={styles.section}>
          <Divider />
          <SectionHeading title={t`You might live this next`} />
          <BookRow
            cover={<BookCover book={suggestedBook} width={48} />}
            title={suggestedBook.title}
            detail={suggestedBook.author}
            onPress={() => openBook(suggestedBook)}
          />
        </View>
      )}
    </Screen>
  )
}

function Total({ count, unit }: { count: number; unit: string }): ReactElement {
  return (
    <View accessible aria-label={`${count} ${unit}`} style={styles.total}>
      <Text variant="displayMd" color="accent">
        {count}
      </Text>
      <Text variant="caption" color="secondary">
        {unit}
      </Text>
    </View>
  )
}

function NoteQuote({ label, note }: { label: string; note: Note }): ReactElement {
  return (
    <View style={styles.section}>
      <Divider />
      <SectionHeading size="small" title={label} detail={formatDayAndMonth(note.date)} />
      <Text variant="readerMd" numberOfLines={6}>
        {note.text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.lg },
  introduction: { alignItems: 'center', gap: theme.space.xs },
  seal: { position: 'absolute', right: -theme.space.xxl, bottom: -theme.space.xl },
  totals: { flexDirection: 'row', flexWrap: 'wrap' },
  total: { flexGrow: 1, alignItems: 'center' },
  section: { gap: theme.space.sm },
}))
