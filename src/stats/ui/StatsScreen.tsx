import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { OfflineNotice } from '@/feedback'
import { useSession, useUser } from '@/session'
import { needsStreakCare, StreakCarePanel } from '@/streak'
import { Screen, StatBar, Text } from '@/ui'
import { STATS } from '@domain/records'
import { statsQuery } from '../operations/getStats'
import { MentorsCard } from './MentorsCard'
import { RingHistoryLink, StatsHeader } from './StatsHeader'
import { StreakSection } from './StreakSection'

export function StatsScreen(): ReactElement {
  const { t } = useLingui()
  const { aiRepliesEnabled } = useUser()
  const { data: stats } = useQuery(statsQuery(useSession()))
  if (!stats) return <Screen isTab />

  const { progress, streak } = stats
  const hasCarePanel = needsStreakCare(streak)
  return (
    <Screen isTab contentStyle={styles.content}>
      {hasCarePanel ? (
        <View style={styles.careHeader}>
          <View style={styles.titleRow}>
            <Text variant="displayMd" isHeading>{t`Stats`}</Text>
            {streak.sealedDayCount > 0 && <RingHistoryLink />}
          </View>
          <StreakCarePanel summary={streak} hasMarkers />
        </View>
      ) : (
        <StatsHeader sealedDayCount={streak.sealedDayCount} />
      )}
      <OfflineNotice />
      <View style={styles.bars}>
        {STATS.map((stat) => (
          <StatBar key={stat} stat={stat} points={progress.points[stat]} />
        ))}
      </View>
      <StreakSection streak={streak} />
      {aiRepliesEnabled && <MentorsCard unlockedMentorIds={progress.unlockedMentorIds} />}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xl, paddingTop: theme.space.xs },
  careHeader: { gap: theme.space.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bars: { gap: theme.space.lg },
}))
