import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { type ReactElement, useEffect } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { type StreakSummary, useMilestoneNames } from '@/streak'
import { Contour, DotMeter, playHaptic, Reveal, Seal, Text, useAnnouncement } from '@/ui'
import { findMilestone, findNextMilestone } from '@domain/progress'

export function StreakHeader({ streak }: { streak: StreakSummary }): ReactElement {
  const { t } = useLingui()
  const milestoneNames = useMilestoneNames()
  const { width, height } = useWindowDimensions()
  const contourSize = Math.min(296, Math.round(height * 0.35))
  const streakLength = streak.current
  const isAtRisk = streak.rescuableDate !== null
  const milestone = isAtRisk ? null : findMilestone(streakLength)
  const nextMilestone = isAtRisk ? null : findNextMilestone(streakLength)
  const title = milestone ? milestoneNames[milestone.id] : t`Day sealed`
  const streakLabel = isAtRisk ? t`Streak on hold` : t`${streakLength}-day streak`
  const remainingDayCount = (nextMilestone?.dayCount ?? 0) - streakLength
  const nextName = nextMilestone ? milestoneNames[nextMilestone.id] : ''

  useAnnouncement(`${title}. ${streakLabel}`)
  useEffect(() => {
    if (milestone) playHaptic('success')
  }, [milestone])

  return (
    <View style={styles.header}>
      <Contour size={contourSize} ringCount={5} innerRatio={0.72} isOnInverse>
        <Seal size={contourSize * 0.66} ringCount={streakLength} />
      </Contour>
      <Text variant="labelMd" color="onInverseAccent" align="center">
        {milestone ? t`Day sealed · ${streakLength}-day streak` : streakLabel}
      </Text>
      <Reveal effect={milestone ? 'spring' : 'fade'}>
        <Text variant="displayLg" color="onInverse" align="center" isHeading>
          {title}
        </Text>
      </Reveal>
      {nextMilestone && (
        <View style={styles.progress}>
          <DotMeter
            filledCount={streakLength}
            totalCount={nextMilestone.dayCount}
            dotSize={Math.min(16, width / 26)}
            isOnInverse
            isStaggered
          />
          <Text variant="caption" color="onInverseSecondary" align="center">
            {t`${plural(remainingDayCount, { one: '# more day', other: '# more days' })} to ${nextName}`}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  header: {
    alignItems: 'center',
    gap: theme.space.xxs,
    paddingHorizontal: theme.space.screenGutter,
    paddingBottom: theme.space.lg,
  },
  progress: { alignItems: 'center', gap: theme.space.xs, marginTop: theme.space.xxs },
}))
