import { useLingui } from '@lingui/react/macro'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { SelectionMark, TaskKindBadge, Text } from '@/ui'
import { type StatPoints, type Task, ZERO_POINTS } from '@domain/records'
import { EarnedPoints } from './EarnedPoints'

interface TaskBadgeRowProps {
  task: Pick<Task, 'kind' | 'stat' | 'points' | 'doneAt' | 'skippedAt'>
  /** By default, the task's own points. */
  points?: StatPoints
  /** Shown at the end while the task is unfinished. */
  trailing?: ReactNode
}

export function TaskBadgeRow({
  task,
  points = { ...ZERO_POINTS, [task.stat]: task.points },
  trailing,
}: TaskBadgeRowProps): ReactElement {
  const { t } = useLingui()
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <TaskKindBadge kind={task.kind} />
        <EarnedPoints points={points} />
      </View>
      {task.doneAt ? (
        <>
          <Text variant="labelSm" color="accent">{t`Done`}</Text>
          <SelectionMark kind="check" isSelected size={22} />
        </>
      ) : task.skippedAt ? (
        <Text variant="labelSm" color="secondary">{t`Skipped`}</Text>
      ) : (
        trailing
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: theme.space.xs,
  },
}))
