import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native-unistyles'
import { Icon, Pressable, ProgressRing, Text } from '@/ui'
import type { AgendaSection } from '@domain/today'

export function ChapterLink({ section }: { section: AgendaSection }): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  const { plan, tasks } = section
  const { order, title } = section.chapter
  const bookTitle = plan.book.title
  const finishedCount = tasks.filter((task) => task.doneAt ?? task.skippedAt).length

  return (
    <Pressable
      accessibilityRole="button"
      aria-label={t`Plan of ${bookTitle}: chapter ${order}, ${title}`}
      onPress={() => navigation.navigate('Plan', { planId: plan.id })}
      style={styles.row}
    >
      <ProgressRing size={24} progress={finishedCount / tasks.length} strokeWidth={2.5} />
      <Text variant="labelMd">{t`Chapter ${order}`}</Text>
      <Text variant="bodySm" color="secondary" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <Icon name="chevron-right" size={20} color="secondary" />
    </Pressable>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    minHeight: theme.componentSize.minTouchTarget,
  },
  title: { flex: 1 },
}))
