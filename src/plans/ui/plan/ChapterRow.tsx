import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatWeekday } from '@/intl'
import { ChapterRing, Icon, Pressable, Text } from '@/ui'
import type { ChapterState } from '@domain/plans'
import type { ChapterSummary } from '../../operations/getPlanOverview'

interface ChapterRowProps {
  summary: ChapterSummary
  isCurrent: boolean
  onPress?: () => void
}

export function ChapterRow({ summary, isCurrent, onPress }: ChapterRowProps): ReactElement {
  const { t } = useLingui()
  const { chapter, state, unfinishedTaskIds } = summary
  const { order, title, releaseDate } = chapter
  const previousOrder = order - 1
  const taskCount = chapter.taskIds.length
  const finishedCount = taskCount - unfinishedTaskIds.length
  const weekday = releaseDate ? formatWeekday(releaseDate) : ''
  const statuses: Record<ChapterState, string> = {
    done: t`Done`,
    open: t`Open, ${finishedCount} of ${plural(taskCount, { one: '# task', other: '# tasks' })}`,
    scheduled: t`Opens ${weekday} morning`,
    available: t`Available`,
    locked: t`After chapter ${previousOrder}`,
  }
  const status = statuses[state]
  const detail = t`Chapter ${order} · ${status}`
  const rowProps = { 'aria-label': `${title}, ${detail}`, style: styles.row(isCurrent) }

  const content = (
    <>
      <ChapterRing
        state={state === 'scheduled' ? 'available' : state}
        chapterNumber={order}
        progress={finishedCount / taskCount}
      />
      <View style={styles.text}>
        <Text variant="titleSm" color={state === 'locked' ? 'secondary' : 'primary'}>
          {title}
        </Text>
        <Text
          variant={isCurrent ? 'labelSm' : 'caption'}
          color={isCurrent ? 'accent' : 'secondary'}
        >
          {detail}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" size={20} color="secondary" />}
    </>
  )

  return onPress ? (
    <Pressable {...rowProps} onPress={() => onPress()}>
      {content}
    </Pressable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  row: (isCurrent: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    marginHorizontal: theme.space.sm,
    marginVertical: theme.space.xxs / 2,
    paddingHorizontal: theme.space.sm,
    paddingVertical: isCurrent ? theme.space.md : theme.space.xs,
    borderRadius: theme.cornerRadius.lg,
    ...(isCurrent && { backgroundColor: theme.color.surface.raised, boxShadow: theme.shadow.card }),
  }),
  text: { flex: 1, gap: theme.space.xxs / 2 },
}))
