import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { Icon, type IconName } from '../text/Icon'
import { getColor, type ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'
import { DEFAULT_SEED, getFittingRadius, getRing } from './getRings'
import { RingCanvas } from './RingCanvas'

interface RingBlobProps {
  size: number
  icon?: IconName
  iconSize?: number
  color?: ColorName
  seed?: string
}

/** One filled ring, with an optional icon on it. */
export function RingBlob({
  size,
  icon,
  iconSize = Math.round(size * 0.4),
  color = 'accent',
  seed = DEFAULT_SEED,
}: RingBlobProps): ReactElement {
  const fill = getColor(useThemeColors(), color)
  return (
    <RingCanvas size={size} overlay={icon && <Icon name={icon} size={iconSize} color="onAccent" />}>
      <Path d={getRing(seed, getFittingRadius(size)).path} fill={fill} />
    </RingCanvas>
  )
}
