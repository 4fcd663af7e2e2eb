import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { Stat } from '@domain/records'
import { mixColors } from '../theme/mixColors'
import { useThemeColors } from '../theme/useThemeColors'
import { DEFAULT_SEED, getFittingRadius, getRings, type Ring } from './getRings'
import { RingCanvas } from './RingCanvas'

const SCREEN_MIX_RATIO = 0.35

interface HistoryBandsProps {
  size: number
  /** Each day's leading stat, oldest (innermost) first. Pass at most the latest 30. */
  stats: readonly Stat[]
  selectedIndex?: number
}

/** One band a day in its stat's colour. The selected band is at full strength. */
export function HistoryBands({ size, stats, selectedIndex }: HistoryBandsProps): ReactElement {
  const colors = useThemeColors()
  const rings = getHistoryRings(size, stats.length)
  const bands = stats.map((stat, index) => (
    <Path
      key={index}
      d={rings[index]?.path}
      fill={mixColors(
        colors.stat[stat],
        colors.surface.screen,
        index === selectedIndex ? 0 : SCREEN_MIX_RATIO,
      )}
      stroke={colors.surface.screen}
    />
  ))
  return <RingCanvas size={size}>{bands.reverse()}</RingCanvas>
}

/** Returns the index of the band nearest to (`x`, `y`), measured from the drawing's top left. */
export function getHistoryBandIndex(size: number, bandCount: number, x: number, y: number): number {
  const radius = getFittingRadius(size)
  const index = getHistoryRings(size, bandCount).findIndex(
    ({ center, radiusRatio }) =>
      Math.hypot(x - size / 2 - center.x, y - size / 2 - center.y) <= radius * radiusRatio,
  )
  return index === -1 ? bandCount - 1 : index
}

function getHistoryRings(size: number, count: number): readonly Ring[] {
  return getRings({ seed: DEFAULT_SEED, count, radius: getFittingRadius(size) })
}
