import { useLingui } from '@lingui/react/macro'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import type { RouteProps } from '@/routes'
import { useSession } from '@/session'
import { EmptyState, playHaptic, RingBlob, Screen, Text, useStatNames } from '@/ui'
import { STATS } from '@domain/records'
import { type HistoryRing, ringsQuery } from '../operations/listRings'
import { RingCard } from './RingCard'
import { RingSelector } from './RingSelector'

function StatLegend(): ReactElement {
  const statNames = useStatNames()
  return (
    <View aria-hidden style={styles.legend}>
      {STATS.map((stat) => (
        <View key={stat} style={styles.legendItem}>
          <RingBlob size={15} color={stat} />
          <Text variant="labelMd">{statNames[stat]}</Text>
        </View>
      ))}
    </View>
  )
}

function RingBrowser({ rings }: { rings: HistoryRing[] }): ReactElement {
  const { t } = useLingui()
  const [selectedIndex, setSelectedIndex] = useState(rings.length - 1)
  const ring = rings[selectedIndex]
  if (!ring) {
    return (
      <EmptyState
        icon="disc"
        title={t`No rings yet`}
        message={t`Seal a day and your first one grows here.`}
      />
    )
  }

  function selectRing(index: number): void {
    if (index === selectedIndex || !rings[index]) return
    playHaptic('selection')
    setSelectedIndex(index)
  }

  return (
    <>
      <RingSelector rings={rings} selectedRing={ring} onSelect={selectRing} />
      <StatLegend />
      <RingCard
        ring={ring}
        hasPrevious={selectedIndex > 0}
        hasNext={selectedIndex < rings.length - 1}
        onStep={(step) => selectRing(selectedIndex + step)}
      />
    </>
  )
}

export function RingHistoryScreen({ navigation }: RouteProps<'RingHistory'>): ReactElement {
  const { t } = useLingui()
  const { data: rings } = useQuery(ringsQuery(useSession()))
  const ringCount = rings?.length ?? 0
  const hasEarlierRings = (rings?.[0]?.ordinal ?? 1) > 1

  return (
    <Screen navigationBar={{ onBack: navigation.goBack }} contentStyle={styles.content}>
      <View style={styles.heading}>
        <Text variant="displayMd" isHeading>{t`Ring history`}</Text>
        <Text variant="bodySm" color="secondary">
          {hasEarlierRings
            ? t`One ring for each of your last ${ringCount} sealed days, in the colour of the stat that grew most.`
            : t`One ring for each sealed day, in the colour of the stat that grew most.`}
        </Text>
      </View>
      {rings && <RingBrowser key={ringCount} rings={rings} />}
    </Screen>
  )
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.space.xl },
  heading: { gap: theme.space.xxs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: theme.space.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
}))
