import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { getLevel, POINTS_PER_LEVEL } from '@domain/progress'
import type { Stat } from '@domain/records'
import { Text } from '../text/Text'
import { useStatNames } from '../text/useStatNames'

interface StatBarProps {
  stat: Stat
  /** The stat's total, from which the level and the filled segments follow. */
  points: number
}

export function StatBar({ stat, points }: StatBarProps): ReactElement {
  const { t } = useLingui()
  const statName = useStatNames()[stat]
  const level = getLevel(points)
  const levelPoints = points % POINTS_PER_LEVEL
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t`${statName}, level ${level}, ${levelPoints} of ${POINTS_PER_LEVEL} points`}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text variant="titleSm">{statName}</Text>
        <Text variant="labelSm" color={stat} style={styles.level}>{t`Level ${level}`}</Text>
        <Text variant="caption" color="secondary">{`${levelPoints} / ${POINTS_PER_LEVEL}`}</Text>
      </View>
      <View style={styles.segments}>
        {Array.from({ length: POINTS_PER_LEVEL }, (_, index) => (
          <View key={index} style={styles.segment(stat, index < levelPoints)} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  bar: { gap: theme.space.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: theme.space.xs,
  },
  level: { flexGrow: 1 },
  segments: { flexDirection: 'row', gap: 2 },
  segment: (stat: Stat, isFilled: boolean) => ({
    flex: 1,
    height: 8,
    borderRadius: 2.5,
    backgroundColor: isFilled ? theme.color.stat[stat] : theme.color.stroke.divider,
  }),
}))
