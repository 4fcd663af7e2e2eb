import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatShortDate } from '@/intl'
import type { StreakSummary } from '@/streak'
import { SectionHeading } from '@/ui'
import { MilestoneTrack } from './MilestoneTrack'

export function StreakSection({ streak }: { streak: StreakSummary }): ReactElement {
  const { t } = useLingui()
  const { current, best, rescuableDate, nextRescueDate } = streak

  function getTitle(): string {
    if (current > 0) return t`${current}-day streak`
    return best > 0 ? t`A fresh start` : t`Your streak`
  }

  function getDetail(): string {
    if (best === 0) return t`Starts with your first seal`
    if (rescuableDate) return t`Best ${best} · On hold`
    // A lapsed streak cannot be rescued.
    if (!nextRescueDate) return current === 0 ? t`Best ${best}` : t`Best ${best} · Rescue ready`
    const date = formatShortDate(nextRescueDate)
    return t`Best ${best} · Next rescue ${date}`
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={getTitle()} detail={getDetail()} />
      <MilestoneTrack streakLength={current} />
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm, paddingTop: theme.space.xxs },
}))
