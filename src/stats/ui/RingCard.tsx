import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatLongDate } from '@/intl'
import { Card, IconButton, PointsLabel, Text } from '@/ui'
import { STATS } from '@domain/records'
import { truncateText } from '@domain/text'
import type { HistoryRing } from '../operations/listRings'

const MAX_QUOTE_GRAPHEMES = 200

interface RingCardProps {
  ring: HistoryRing
  hasPrevious: boolean
  hasNext: boolean
  onStep: (step: -1 | 1) => void
}

export function RingCard({ ring, hasPrevious, hasNext, onStep }: RingCardProps): ReactElement {
  const { t } = useLingui()
  const { ordinal, date, points } = ring
  const quote = ring.quote && truncateText(ring.quote, MAX_QUOTE_GRAPHEMES)
  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={t`Earlier day`}
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
        <View accessible style={styles.title}>
          <Text variant="labelMd">{t`Ring ${ordinal}`}</Text>
          <Text variant="caption" color="secondary" align="center" style={styles.date}>
            {formatLongDate(date)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t`Later day`}
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      </View>
      {quote !== null && <Text variant="readerMd" align="center">{t`“${quote}”`}</Text>}
      <View style={styles.points}>
        {STATS.filter((stat) => points[stat] > 0).map((stat) => (
          <PointsLabel key={stat} stat={stat} points={points[stat]} />
        ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.xs, paddingTop: theme.space.xs, paddingBottom: theme.space.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -theme.space.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: theme.space.xs,
  },
  date: { flexShrink: 1 },
  points: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.space.md,
  },
}))
