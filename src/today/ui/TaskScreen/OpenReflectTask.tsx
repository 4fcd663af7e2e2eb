import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { getNewNoteDraftKey } from '@/data'
import { NoteDraftField, NoteDraftProvider, NoteSubmitButton, saveNote } from '@/notes'
import { useSession } from '@/session'
import type { TaskDetail } from '../../operations/getTaskDetail'
import { playCompletionHaptic } from './playCompletionHaptic'
import { TaskBrief } from './TaskBrief'
import { TaskFrame } from './TaskFrame'

export function OpenReflectTask({ detail }: { detail: TaskDetail }): ReactElement {
  const { t } = useLingui()
  const session = useSession()
  const { task } = detail
  const target = { type: 'task', id: task.id } as const

  async function saveAndComplete(text: string): Promise<void> {
    await saveNote(session, target, text)
    playCompletionHaptic(text)
  }

  return (
    <NoteDraftProvider draftKey={getNewNoteDraftKey(target)} stem={task.stem}>
      <TaskFrame
        detail={detail}
        footer={<NoteSubmitButton label={t`Save note`} onSubmit={saveAndComplete} />}
      >
        <TaskBrief task={task} />
        <NoteDraftField label={t`Your note`} placeholder={t`One line is enough.`} />
      </TaskFrame>
    </NoteDraftProvider>
  )
}
