import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatRelativeDay } from '@/intl'
import { IconButton, TaskKindBadge, Text } from '@/ui'
import type { JournalEntry } from '../operations/getJournalEntries'
import { CollapsibleText } from './CollapsibleText'
import { EntryReply } from './EntryReply'

const MAX_NOTE_GRAPHEMES = 280

interface NoteRowProps {
  entry: JournalEntry
  currentDate: string
  hasTitle: boolean
  onOpenActions: (entry: JournalEntry) => void
}

export function NoteRow({
  entry,
  currentDate,
  hasTitle,
  onOpenActions,
}: NoteRowProps): ReactElement {
  const { t } = useLingui()
  const { note, reply, title, taskKind } = entry
  const day = formatRelativeDay(note.date, currentDate)
  return (
    <View role="article" style={styles.row}>
      <View style={styles.header}>
        {taskKind && <TaskKindBadge kind={taskKind} />}
        <Text variant="caption" color="secondary" style={styles.day}>
          {day}
        </Text>
        <IconButton
          icon="more-horizontal"
          iconSize={20}
          color="secondary"
          label={title ? t`Note actions: ${title}, ${day}` : t`Note actions: ${day}`}
          onPress={() => onOpenActions(entry)}
        />
      </View>
      {hasTitle && title ? <Text variant="labelMd">{title}</Text> : null}
      <CollapsibleText variant="readerMd" text={note.text} maxGraphemes={MAX_NOTE_GRAPHEMES} />
      <EntryReply reply={reply} />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.space.xxs, paddingTop: theme.space.xs, paddingBottom: theme.space.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    marginRight: -theme.space.sm,
    marginBottom: -theme.space.xxs,
  },
  day: { flex: 1 },
}))
