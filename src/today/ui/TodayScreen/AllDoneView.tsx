import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { DayRing, Divider, EmptyState, Pressable, SelectionMark, Text } from '@/ui'
import type { Today } from '../../operations/getToday'
import { EarnedPoints } from '../EarnedPoints'
import { ChapterLink } from './ChapterLink'

function CompletionRow({ task, points }: Today['completions'][number]): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  return (
    <Pressable
      accessibilityRole="button"
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
      style={styles.row}
    >
      <SelectionMark kind="check" isSelected size={26} />
      <View style={styles.rowText}>
        <Text variant="titleSm">{task.title}</Text>
        <View style={styles.details}>
          <Text variant="caption" color="secondary">
            {task.kind === 'do' ? t`Do ·` : t`Reflect ·`}
          </Text>
          <EarnedPoints points={points} />
        </View>
      </View>
    </Pressable>
  )
}

export function AllDoneView({ today }: { today: Today }): ReactElement {
  const { t } = useLingui()
  const taskCount = today.completions.length
  const summary = t`${plural(taskCount, { one: 'Your task is', 2: 'Both tasks are', other: 'All # tasks are' })} done. The rest can wait.`

  return (
    <>
      <EmptyState
        illustration={<DayRing size={184} day={today.streak.current + 1} />}
        title={t`Today’s ring is nearly closed`}
        message={summary}
      />
      <View>
        {today.completions.map((completion) => (
          <Fragment key={completion.task.id}>
            <CompletionRow {...completion} />
            <Divider />
          </Fragment>
        ))}
        {today.agenda.sections.map((section) => (
          <ChapterLink key={section.chapter.id} section={section} />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingVertical: theme.space.xs,
  },
  rowText: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}))
