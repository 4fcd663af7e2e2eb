import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { AgendaSection } from '@domain/today'
import { ChapterLink } from './ChapterLink'
import { TaskCard } from './TaskCard'

export function OpenTasksView({ sections }: { sections: AgendaSection[] }): ReactElement[] {
  return sections.map((section) => (
    <View key={section.chapter.id}>
      <ChapterLink section={section} />
      <View style={styles.cards}>
        {section.tasks.map((task) => (
          <TaskCard key={task.id} task={task} />
        ))}
      </View>
    </View>
  ))
}

const styles = StyleSheet.create((theme) => ({ cards: { gap: theme.space.sm } }))
