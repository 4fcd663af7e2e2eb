import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { Text } from '../text/Text'
import { useThemeColors } from '../theme/useThemeColors'
import { getFittingRadius, getOutermostRing, getRings } from './getRings'
import { sliceTokens } from './illustrationTokens'
import { RingCanvas } from './RingCanvas'
import { RingStroke } from './RingStroke'
import { getWoodColor } from './sliceGeometry'

const MAX_BAND_COUNT = 7
const STROKE_WIDTH = 4
const OPEN_PROGRESS = 0.93

interface DayRingProps {
  size?: number
  /** The streak day that sealing will complete, from 1. */
  day: number
  /** Closes the outer stroke. */
  isSealed?: boolean
}

/** The streak day inside one band for each earlier day, and today's ring as the outer stroke. */
export function DayRing({ size = 236, day, isSealed = false }: DayRingProps): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const bandCount = Math.min(Math.max(day, 1), MAX_BAND_COUNT)
  const rings = getRings({
    seed: 'day',
    count: bandCount + 1,
    radius: getFittingRadius(size, STROKE_WIDTH),
    // With few bands the centre widens, so that each band stays narrow.
    innerRatio: Math.max(0.38, 1 - 0.14 * (bandCount + 1)),
    widthJitter: 0.2,
    centerOffset: 0.03,
  })
  const bands = rings.slice(0, -1).map((ring, index) => ({
    path: ring.path,
    fill: index === 0 ? colors.surface.raised : getWoodColor(0.42 + (0.5 * index) / MAX_BAND_COUNT),
  }))
  const label = (
    <View accessible aria-label={t`Day ${day}`}>
      <Text
        variant="caption"
        color="secondary"
        align="center"
        maxFontSizeMultiplier={1.2}
      >{t`Day`}</Text>
      <Text variant="displayLg" align="center" maxFontSizeMultiplier={1.2}>
        {day}
      </Text>
    </View>
  )
  return (
    <RingCanvas size={size} overlay={label}>
      {bands.reverse().map(({ path, fill }) => (
        <Path
          key={path}
          d={path}
          fill={fill}
          stroke={sliceTokens.fillStops[1].color}
          strokeOpacity={0.55}
        />
      ))}
      <RingStroke
        ring={getOutermostRing(rings)}
        progress={isSealed ? 1 : OPEN_PROGRESS}
        initialProgress={0}
        stroke={colors.control.accent}
        strokeWidth={STROKE_WIDTH}
      />
    </RingCanvas>
  )
}
