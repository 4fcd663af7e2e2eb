import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { MentorReply } from '@/mentors'
import { Card, IconButton, Text } from '@/ui'
import type { TaskNote } from '../../operations/getTaskDetail'

export function SavedNote({ note, reply, timeLabel }: TaskNote): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const isCrisis = reply.status === 'crisis'
  return (
    <View style={styles.note}>
      {/* Help comes first, so that a long note cannot push it out of view. */}
      {isCrisis && <MentorReply reply={reply} />}
      <Card>
        <View style={styles.header}>
          <Text variant="caption" color="secondary" style={styles.label}>
            {t`Your note · ${timeLabel}`}
          </Text>
          <IconButton
            icon="edit-2"
            iconSize={18}
            color="secondary"
            label={t`Edit note`}
            onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
          />
        </View>
        <Text variant="readerLg" selectable>
          {note.text}
        </Text>
      </Card>
      {!isCrisis && <MentorReply reply={reply} />}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  note: { gap: theme.space.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -theme.space.sm,
    marginRight: -theme.space.sm,
  },
  label: { flex: 1 },
}))
