import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useErrorToast } from '@/feedback'
import { formatLongDate } from '@/intl'
import { ReportMessageSheet } from '@/mentors'
import { useSession } from '@/session'
import { Button, CrisisCard, Divider, type IconName, ListRow, Sheet, Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import type { MentorMessage } from '@domain/records'
import { deleteNoteWithUndo } from '../operations/deleteNoteWithUndo'
import type { JournalEntry } from '../operations/getJournalEntries'
import { CollapsibleText } from './CollapsibleText'
import { EntryReply } from './EntryReply'

const MAX_NOTE_GRAPHEMES = 160

interface NoteAction {
  icon: IconName
  title: string
  isDestructive?: boolean
  run: () => void
}

interface NoteActionsSheetProps {
  /** The sheet is open while this is set. */
  entry: JournalEntry | null
  /** Shows the reply too, for a caller that does not. */
  hasReply?: boolean
  onClose: () => void
}

export function NoteActionsSheet({
  entry,
  hasReply = false,
  onClose,
}: NoteActionsSheetProps): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const navigation = useNavigation()
  const showError = useErrorToast()
  const [reportedMessageId, setReportedMessageId] = useState<string | null>(null)

  function getReplyActions({ id, mentorId, isReported }: MentorMessage): NoteAction[] {
    const { shortName } = getMentor(mentorId)
    const openChat: NoteAction = {
      icon: 'message-circle',
      title: t`Reply to ${shortName}`,
      run: () => navigation.navigate('Chat', { mentorId, inReplyToId: id }),
    }
    if (isReported) return [openChat]
    return [
      openChat,
      { icon: 'flag', title: t`Report the reply`, run: () => setReportedMessageId(id) },
    ]
  }

  function getActions({ note, reply }: JournalEntry): NoteAction[] {
    const message = reply.status === 'replied' ? reply.message : null
    return [
      {
        icon: 'edit-2',
        title: t`Edit note`,
        run: () => navigation.navigate('NoteEditor', { noteId: note.id }),
      },
      ...(message ? getReplyActions(message) : []),
      {
        icon: 'trash-2',
        title: message ? t`Delete note and reply` : t`Delete note`,
        isDestructive: true,
        run: () => deleteNoteWithUndo(session, note, showError),
      },
    ]
  }

  return (
    <>
      <Sheet
        isOpen={entry !== null}
        onClose={onClose}
        actions={<Button variant="outline" label={t`Close`} onPress={onClose} />}
      >
        {entry && (
          <>
            <Text variant="labelMd" isHeading>
              {entry.title ?? formatLongDate(entry.note.date)}
            </Text>
            <CollapsibleText
              variant="readerLg"
              text={entry.note.text}
              maxGraphemes={MAX_NOTE_GRAPHEMES}
            />
            {/* For a crisis note, `EntryReply` would open a second sheet. */}
            {hasReply &&
              (entry.reply.status === 'crisis' ? (
                <CrisisCard />
              ) : (
                <EntryReply reply={entry.reply} />
              ))}
            <View style={styles.actions}>
              {getActions(entry).map(({ run, ...rowProps }) => (
                <View key={rowProps.icon}>
                  <Divider />
                  <ListRow
                    {...rowProps}
                    hasChevron={false}
                    onPress={() => {
                      onClose()
                      run()
                    }}
                  />
                </View>
              ))}
            </View>
          </>
        )}
      </Sheet>
      <ReportMessageSheet
        messageId={reportedMessageId}
        onClose={() => setReportedMessageId(null)}
      />
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  actions: { marginTop: theme.space.xs, marginBottom: -theme.space.sm },
}))
