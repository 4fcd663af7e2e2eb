import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { KeepPracticeToggle } from '@/practices'
import type { StackNavigation } from '@/routes'
import { Button, Text } from '@/ui'
import { getMentor } from '@domain/mentors'
import type { MentorMessage } from '@domain/records'
import type { TaskDetail } from '../../operations/getTaskDetail'
import { TaskBadgeRow } from '../TaskBadgeRow'
import { AddNoteRow } from './AddNoteRow'
import { CompletionMark } from './CompletionMark'
import { SavedNote } from './SavedNote'
import { TaskFrame } from './TaskFrame'

function ContinueButton({ detail }: { detail: TaskDetail }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation<StackNavigation>()
  const { task, nextTaskId, isBookFinished } = detail
  if (nextTaskId) {
    const openNextTask = (): void => navigation.replace('Task', { taskId: nextTaskId })
    return <Button label={t`Next task`} onPress={openNextTask} />
  }
  if (isBookFinished) {
    const openCompletion = (): void => navigation.replace('BookCompletion', { planId: task.planId })
    return <Button label={t`Close the book`} onPress={openCompletion} />
  }
  return (
    <Button
      label={t`Back to Today`}
      onPress={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  )
}

function ChatButton({ message }: { message: MentorMessage }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { mentorId } = message
  const { shortName } = getMentor(mentorId)
  return (
    <Button
      variant="text"
      label={t`Reply to ${shortName}`}
      onPress={() => navigation.navigate('Chat', { mentorId, inReplyToId: message.id })}
    />
  )
}

export function DoneTask({ detail }: { detail: TaskDetail }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { task, earnedPoints, taskNote, hasUnsavedNote } = detail
  // The support message stands alone, without a celebration.
  const isCelebrated = task.kind === 'do' && !taskNote?.note.isCrisis

  return (
    <TaskFrame
      detail={detail}
      footer={
        <>
          <ContinueButton detail={detail} />
          {taskNote?.reply.status === 'replied' && <ChatButton message={taskNote.reply.message} />}
        </>
      }
    >
      {isCelebrated ? (
        <CompletionMark heading={t`That’s done`} title={task.title} points={earnedPoints} />
      ) : (
        <View style={styles.heading}>
          <TaskBadgeRow task={task} points={earnedPoints} />
          <Text variant="displayMd" isHeading>
            {task.title}
          </Text>
        </View>
      )}
      {isCelebrated && <KeepPracticeToggle task={task} />}
      {taskNote && <SavedNote {...taskNote} />}
      {(hasUnsavedNote || !taskNote) && (
        <AddNoteRow
          label={hasUnsavedNote ? t`Finish your unsaved note` : t`Add a note, if you like`}
          onPress={() =>
            navigation.navigate('NoteEditor', { target: { type: 'task', id: task.id } })
          }
        />
      )}
    </TaskFrame>
  )
}

const styles = StyleSheet.create((theme) => ({
  heading: { gap: theme.space.sm },
}))
