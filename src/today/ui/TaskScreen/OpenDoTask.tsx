import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { getNewNoteDraftKey } from '@/data'
import { NoteDraftField, NoteDraftProvider, NoteSubmitButton, useNoteDraft } from '@/notes'
import { KeepPracticeToggle } from '@/practices'
import { useSession } from '@/session'
import { completeTask } from '../../operations/completeTask'
import type { TaskDetail } from '../../operations/getTaskDetail'
import { AddNoteRow } from './AddNoteRow'
import { ChecklistCard } from './ChecklistCard'
import { playCompletionHaptic } from './playCompletionHaptic'
import { TaskBrief } from './TaskBrief'
import { TaskFrame } from './TaskFrame'

function OptionalNote(): ReactElement {
  const { t } = useLingui()
  const [isOpened, setIsOpened] = useState(false)
  const { isChanged } = useNoteDraft()
  if (!isOpened && !isChanged) {
    return <AddNoteRow label={t`Add a note, if you like`} onPress={() => setIsOpened(true)} />
  }
  return (
    <NoteDraftField
      label={t`Your note`}
      placeholder={t`How did it go?`}
      autoFocus={isOpened}
      minHeight={56}
    />
  )
}

export function OpenDoTask({ detail }: { detail: TaskDetail }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { task } = detail

  async function complete(noteText: string): Promise<void> {
    await completeTask(session, task.id, noteText)
    playCompletionHaptic(noteText)
  }

  return (
    <NoteDraftProvider draftKey={getNewNoteDraftKey({ type: 'task', id: task.id })}>
      <TaskFrame
        detail={detail}
        footer={<NoteSubmitButton label={t`Done`} isNoteOptional onSubmit={complete} />}
      >
        <TaskBrief task={task} />
        <ChecklistCard taskId={task.id} />
        <OptionalNote />
        <View style={styles.bottom}>
          <KeepPracticeToggle task={task} />
        </View>
      </TaskFrame>
    </NoteDraftProvider>
  )
}

const styles = StyleSheet.create({ bottom: { marginTop: 'auto' } })
