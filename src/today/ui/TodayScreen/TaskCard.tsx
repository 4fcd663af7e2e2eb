import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Card, Icon, Text } from '@/ui'
import type { Task } from '@domain/records'
import { TaskBadgeRow } from '../TaskBadgeRow'

export function TaskCard({ task }: { task: Task }): ReactElement {
  const navigation = useNavigation()
  return (
    <Card
      testID="task-card"
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      style={styles.card}
    >
      <TaskBadgeRow
        task={task}
        trailing={<Icon name="arrow-right" size={18} color="secondary" />}
      />
      <Text variant="titleMd" style={styles.title}>
        {task.title}
      </Text>
      <Text variant="bodySm" color="secondary">
        {task.why}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 2 },
  title: { marginTop: theme.space.xs - 2 },
}))
