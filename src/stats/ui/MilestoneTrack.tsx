import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { useMilestoneNames } from '@/streak'
import { ProgressRing, Seal, Text } from '@/ui'
import { findNextMilestone, type Milestone, MILESTONES } from '@domain/progress'

const MARKER_SIZE = 56
const LINE_HEIGHT = 2

interface MilestoneProps {
  milestone: Milestone
  streakLength: number
}

function MilestoneMarker({ milestone, streakLength }: MilestoneProps): ReactElement {
  const { t } = useLingui()
  const name = useMilestoneNames()[milestone.id]
  const { dayCount } = milestone
  const isReached = streakLength >= dayCount
  const isNext = findNextMilestone(streakLength) === milestone
  const caption = isNext
    ? plural(dayCount - streakLength, { one: '# day to go', other: '# days to go' })
    : t`Day ${dayCount}`

  return (
    <View
      accessible
      role="img"
      aria-label={isReached ? t`${name}, reached` : `${name}, ${caption}`}
      style={styles.milestone}
    >
      {isReached ? (
        <Seal size={MARKER_SIZE} ringCount={dayCount} />
      ) : (
        <ProgressRing size={MARKER_SIZE} progress={isNext ? streakLength / dayCount : 0}>
          <Text variant="titleSm" color={isNext ? 'primary' : 'secondary'} allowFontScaling={false}>
            {dayCount}
          </Text>
        </ProgressRing>
      )}
      <Text variant="labelMd" align="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {caption}
      </Text>
    </View>
  )
}

export function MilestoneTrack({ streakLength }: { streakLength: number }): ReactElement {
  return (
    <View>
      <View style={styles.lines}>
        {MILESTONES.slice(1).map(({ id, dayCount }, index) => {
          const previousDayCount = MILESTONES[index]?.dayCount ?? 0
          const ratio = (streakLength - previousDayCount) / (dayCount - previousDayCount)
          return (
            <View key={id} style={styles.line}>
              <View style={styles.lineFill(Math.min(Math.max(ratio, 0), 1))} />
            </View>
          )
        })}
      </View>
      <View style={styles.milestones}>
        {MILESTONES.map((milestone) => (
          <MilestoneMarker key={milestone.id} milestone={milestone} streakLength={streakLength} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  milestones: { flexDirection: 'row' },
  milestone: { flex: 1, alignItems: 'center' },
  name: { marginTop: theme.space.xxs },
  // Spans from the centre of the first marker to the centre of the last.
  lines: {
    position: 'absolute',
    top: (MARKER_SIZE - LINE_HEIGHT) / 2,
    left: `${50 / MILESTONES.length}%`,
    right: `${50 / MILESTONES.length}%`,
    flexDirection: 'row',
  },
  line: {
    flex: 1,
    flexDirection: 'row',
    height: LINE_HEIGHT,
    marginHorizontal: MARKER_SIZE / 2 - LINE_HEIGHT,
    backgroundColor: theme.color.stroke.divider,
  },
  lineFill: (ratio: number) => ({
    width: `${ratio * 100}%` as const,
    backgroundColor: theme.color.control.accent,
  }),
}))
