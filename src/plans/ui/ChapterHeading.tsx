import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { ChapterRing, Text } from '@/ui'
import type { Chapter } from '@domain/records'

interface ChapterHeadingProps extends Pick<
  ComponentProps<typeof ChapterRing>,
  'state' | 'progress'
> {
  chapter: Chapter
}

/** The heading of a sheet about one chapter. */
export function ChapterHeading({ chapter, state, progress }: ChapterHeadingProps): ReactElement {
  const { t } = useLingui()
  const { order, title } = chapter
  const taskCount = chapter.taskIds.length
  return (
    <View style={styles.heading}>
      <ChapterRing state={state} chapterNumber={order} progress={progress} size={56} />
      <View style={styles.text}>
        <Text variant="labelMd" color="accent">
          {t`Chapter ${order} · ${plural(taskCount, { one: '# task', other: '# tasks' })}`}
        </Text>
        <Text variant="titleLg" isHeading>
          {title}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingBottom: theme.space.xs,
  },
  text: { flex: 1 },
}))
