import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice } from '@/feedback'
import { formatNumber } from '@/intl'
import { Card, Divider, Text, TextLink } from '@/ui'
import type { PracticeDetail } from '../operations/getPracticeDetail'
import { PracticeRings } from './PracticeRings'
import { WeekMarks } from './WeekMarks'

/** With less width at the standard font size, the title and the week marks each take a whole row. */
const MIN_COLUMN_WIDTH = 152

function SourceCaption({
  bookTitle,
  chapterOrder,
}: NonNullable<PracticeDetail['source']>): ReactElement {
  const { t } = useLingui()
  return (
    <Text variant="caption" color="secondary">
      {t`From ${bookTitle}, chapter ${chapterOrder}`}
    </Text>
  )
}

export function PracticeHeader({ detail }: { detail: PracticeDetail }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { fontScale } = useWindowDimensions()
  const { practice, source, weekMarks } = detail
  const { checkOffCount } = practice
  const target = { type: 'practice', id: practice.id } as const

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.column(fontScale)}>
          {source && <SourceCaption {...source} />}
          <Text variant="displayMd" isHeading>
            {practice.title}
          </Text>
        </View>
        <PracticeRings practice={practice} />
      </View>
      <Text color="secondary">{practice.why}</Text>
      <Card style={styles.week}>
        <View style={styles.column(fontScale)}>
          <WeekMarks marks={weekMarks} stat={practice.stat} size="large" />
        </View>
        <View accessible style={styles.count}>
          <Text variant="titleLg">{formatNumber(checkOffCount)}</Text>
          <Text variant="caption" color="secondary">
            {plural(checkOffCount, { one: 'day done', other: 'days done' })}
          </Text>
        </View>
      </Card>
      <OfflineNotice />
      <View>
        <View style={styles.journalHeading}>
          <Text variant="titleMd" isHeading>{t`Practice journal`}</Text>
          <TextLink
            leadingIcon="plus"
            label={t`Add a note`}
            onPress={() => navigation.navigate('NoteEditor', { target })}
          />
        </View>
        <Divider isStrong />
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => {
  const row = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const
  return {
    header: { gap: theme.space.md },
    row: { ...row, alignItems: 'flex-start', gap: theme.space.sm },
    column: (fontScale: number) => ({
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: MIN_COLUMN_WIDTH * fontScale,
      gap: theme.space.xxs,
    }),
    week: { ...row, justifyContent: 'center', columnGap: theme.space.md, rowGap: theme.space.xs },
    count: { alignItems: 'center' },
    journalHeading: { ...row, justifyContent: 'space-between', columnGap: theme.space.xs },
  }
})
