import { useLingui } from '@lingui/react/macro'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Path } from 'react-native-svg'
import { Text } from '../text/Text'
import { useThemeColors } from '../theme/useThemeColors'
import { DEFAULT_SEED, getFittingRadius, getRing, getRings } from './getRings'
import { sliceTokens } from './illustrationTokens'
import { RingCanvas } from './RingCanvas'
import { RingStroke } from './RingStroke'
import { getWoodColor } from './sliceGeometry'

const MAX_BAND_COUNT = 7
const CENTER_RATIO = 0.46
const BANDS_RATIO = 0.9
const STROKE_WIDTH = 4
const OPEN_PROGRESS = 0.93

interface DayRingProps {
  size?: number
  /** The streak day that sealing will complete, from 1. */
  day: number
  /** Closes the outer stroke. */
  isSealed?: boolean
}

/** The streak day inside one band a day, up to seven, and today's ring as the outer stroke. */
export function DayRing({ size = 236, day, isSealed = false }: DayRingProps): ReactElement {
  const { t } = useLingui()
  const colors = useThemeColors()
  const bandCount = Math.min(Math.max(day, 1), MAX_BAND_COUNT)
  const radius = getFittingRadius(size, STROKE_WIDTH)
  const bands = getRings({
    seed: DEFAULT_SEED,
    count: bandCount,
    radius: radius * BANDS_RATIO,
    innerRatio: CENTER_RATIO / BANDS_RATIO,
    widthJitter: 0.2,
    centerOffset: 0,
  }).map(({ path }, index) => ({
    path,
    fill: getWoodColor(0.46 + (0.42 * (index + 0.5)) / bandCount),
  }))
  const center = {
    path: getRing(DEFAULT_SEED, radius * CENTER_RATIO).path,
    fill: colors.surface.raised,
  }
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
      {[center, ...bands].reverse().map(({ path, fill }) => (
        <Path
          key={path}
          d={path}
          fill={fill}
          stroke={sliceTokens.fillStops[1].color}
          strokeOpacity={0.55}
        />
      ))}
      <RingStroke
        ring={getRing(DEFAULT_SEED, radius)}
        progress={isSealed ? 1 : OPEN_PROGRESS}
        initialProgress={0}
        stroke={colors.control.accent}
        strokeWidth={STROKE_WIDTH}
      />
    </RingCanvas>
  )
}
