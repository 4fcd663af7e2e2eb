import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { countFinishedChapters, getPlanState } from '@/books'
import { BookCover, Contour, Text } from '@/ui'
import type { Plan } from '@domain/records'

/** The cover gives its space to the title as `scaledWidth` (width over font scale) shrinks. */
function getCoverWidth(scaledWidth: number): number {
  if (scaledWidth >= 375) return 100
  return scaledWidth >= 300 ? 64 : 0
}

export function PlanHeader({ plan }: { plan: Plan }): ReactElement {
  const { t } = useLingui()
  const { width, fontScale } = useWindowDimensions()
  const { book, chapterCount, isPersonal } = plan
  const coverWidth = getCoverWidth(width / fontScale)
  const finishedCount = countFinishedChapters(plan)
  const progress = t`${finishedCount} of ${plural(chapterCount, { one: '# chapter', other: '# chapters' })}`
  const notices = [
    book.source === 'generated' &&
      t`AI recalled the chapter order, so it may differ from your copy.`,
    !isPersonal && t`Standard plan.`,
    t`Not affiliated with the author or publisher.`,
  ]

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant="titleLg" isHeading>
          {book.title}
        </Text>
        <Text variant="bodySm" color="secondary">
          {book.author}
        </Text>
        <Text variant="labelMd" color="accent" style={styles.progress}>
          {getPlanState(plan) === 'stopped' ? t`Stopped · ${progress}` : progress}
        </Text>
        <Text variant="caption" color="secondary">
          {notices.filter(Boolean).join(' ')}
        </Text>
      </View>
      {coverWidth > 0 && (
        <View style={styles.cover(coverWidth)}>
          <View style={styles.contour(coverWidth)}>
            <Contour size={coverWidth * 2.7} ringCount={13} seed="plan" innerRatio={0.25} />
          </View>
          <BookCover book={book} width={coverWidth} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginBottom: theme.space.xs,
    paddingHorizontal: theme.space.screenGutter,
    paddingTop: theme.space.xxs,
    paddingBottom: theme.space.xl,
    backgroundColor: theme.color.surface.sunken,
  },
  text: { flex: 1, gap: theme.space.xxs, paddingTop: theme.space.xs },
  progress: { paddingTop: theme.space.sm },
  // The margin keeps the text clear of the contour.
  cover: (coverWidth: number) => ({ marginLeft: coverWidth * 0.66 }),
  contour: (coverWidth: number) => ({
    position: 'absolute',
    top: 0,
    left: -coverWidth * 0.68,
    opacity: 0.7,
  }),
}))
