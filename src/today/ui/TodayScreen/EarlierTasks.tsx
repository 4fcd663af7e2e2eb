import { Plural, useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useSession } from '@/session'
import { Button, Icon, Pressable, Text } from '@/ui'
import { tasksQuery } from '../../operations/listTasks'
import { TaskCard } from './TaskCard'

const PAGE_SIZE = 6

function EarlierTaskList({ taskIds }: { taskIds: string[] }): ReactElement {
  const { t } = useLingui()
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE)
  const latestIds = taskIds.slice(-visibleCount).reverse()
  const { data: tasks } = useQuery(tasksQuery(useSession(), latestIds))
  return (
    <View style={styles.list}>
      {tasks?.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
      {taskIds.length > visibleCount && (
        <Button
          variant="text"
          label={t`Show older tasks`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  )
}

export function EarlierTasks({ taskIds }: { taskIds: string[] }): ReactNode {
  const { t } = useLingui()
  const [isExpanded, setIsExpanded] = useState(false)
  const taskCount = taskIds.length
  if (taskCount === 0) return null

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="labelMd">{t`Earlier`}</Text>
        <Text variant="bodySm" color="secondary" style={styles.count}>
          <Plural value={taskCount} one="# unfinished task" other="# unfinished tasks" />
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="secondary" />
      </Pressable>
      {isExpanded && <EarlierTaskList taskIds={taskIds} />}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: theme.componentSize.minTouchTarget,
  },
  count: { flex: 1 },
  list: { gap: theme.space.sm },
}))
