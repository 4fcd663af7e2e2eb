import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { Fragment, type ReactElement } from 'react'
import { useSession } from '@/session'
import { Divider, ListRow, Notice, SelectionMark, Sheet } from '@/ui'
import type { Task } from '@domain/records'
import type { ChapterSummary } from '../../operations/getPlanOverview'
import { chapterTasksQuery } from '../../operations/listChapterTasks'
import { ChapterHeading } from '../ChapterHeading'

interface ChapterTasksSheetProps {
  /** An opened chapter. The sheet is closed without one. */
  summary: ChapterSummary | undefined
  isDaySealed: boolean
  onClose: () => void
}

export function ChapterTasksSheet({
  summary,
  isDaySealed,
  onClose,
}: ChapterTasksSheetProps): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { data: tasks = [] } = useQuery(
    chapterTasksQuery(useSession(), summary?.chapter.id ?? null),
  )
  const finishedTasks = tasks.filter((task) => task.doneAt ?? task.skippedAt)
  const visibleTasks = isDaySealed ? finishedTasks : tasks

  function describeTask({ kind, doneAt, skippedAt }: Task): string {
    const kindName = kind === 'do' ? t`Do` : t`Reflect`
    if (doneAt) return t`${kindName} · Done`
    return skippedAt ? t`${kindName} · Skipped` : kindName
  }

  function openTask(taskId: string): void {
    onClose()
    navigation.navigate('Task', { taskId })
  }

  return (
    <Sheet isOpen={tasks.length > 0} onClose={onClose}>
      {summary && (
        <ChapterHeading
          chapter={summary.chapter}
          state={summary.state === 'done' ? 'done' : 'open'}
          progress={finishedTasks.length / tasks.length}
        />
      )}
      {visibleTasks.map((task) => (
        <Fragment key={task.id}>
          <Divider />
          <ListRow
            title={task.title}
            titleVariant="titleSm"
            description={describeTask(task)}
            leading={<SelectionMark kind="check" isSelected={task.doneAt !== null} />}
            onPress={() => openTask(task.id)}
          />
        </Fragment>
      ))}
      {visibleTasks.length < tasks.length && (
        <Notice icon="moon" message={t`Today is sealed. Unfinished tasks return in the morning.`} />
      )}
    </Sheet>
  )
}
