import { plural } from '@lingui/core/macro'
import { useLingui } from '@lingui/react/macro'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { StyleSheet } from 'react-native-unistyles'
import { formatNumber } from '@/intl'
import { Contour, RingBlob, Slice, Text, TextLink } from '@/ui'

const MAX_SLICE_SIZE = 164
const SLICE_WIDTH_RATIO = 0.42

export function RingHistoryLink(): ReactElement {
  const { t } = useLingui()
  const navigation = useNavigation()
  return (
    <TextLink
      label={t`Ring history`}
      trailingIcon="arrow-right"
      onPress={() => navigation.navigate('RingHistory')}
    />
  )
}

export function StatsHeader({ sealedDayCount }: { sealedDayCount: number }): ReactElement {
  const { t } = useLingui()
  const sliceSize = Math.min(useWindowDimensions().width * SLICE_WIDTH_RATIO, MAX_SLICE_SIZE)
  const hasRings = sealedDayCount > 0

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text variant="displayMd" isHeading>{t`Stats`}</Text>
        {hasRings ? (
          <View style={styles.summary}>
            <View accessible style={styles.count}>
              <Text variant="numeral" numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(sealedDayCount)}
              </Text>
              <Text>{plural(sealedDayCount, { one: 'day sealed', other: 'days sealed' })}</Text>
            </View>
            <RingHistoryLink />
          </View>
        ) : (
          <View style={styles.firstDay}>
            <Text variant="titleMd">{t`No rings yet`}</Text>
            <Text variant="bodySm" color="secondary">
              {t`Seal a day and your first one grows here.`}
            </Text>
          </View>
        )}
      </View>
      {hasRings ? (
        <Slice size={sliceSize} ringCount={sealedDayCount} />
      ) : (
        <Contour size={sliceSize} ringCount={5} innerRatio={0.25} variant="dotted">
          <RingBlob size={sliceSize / 4} />
        </Contour>
      )}
    </View>
  )
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', gap: theme.space.xs },
  text: { flex: 1, justifyContent: 'space-between', gap: theme.space.sm },
  summary: { alignItems: 'flex-start', marginBottom: -theme.space.xs },
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignSelf: 'stretch',
    columnGap: theme.space.xs,
  },
  firstDay: { gap: theme.space.xxs, paddingBottom: theme.space.md },
}))
