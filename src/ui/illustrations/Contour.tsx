import type { ReactElement, ReactNode } from 'react'
import { Path } from 'react-native-svg'
import { getColor, type ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'
import { DEFAULT_SEED, getFittingRadius, getRings } from './getRings'
import { RingCanvas } from './RingCanvas'
import { DottedRing } from './RingStroke'

const INNER_OPACITY = 0.9
const OUTER_OPACITY = 0.14

interface ContourProps {
  size: number
  ringCount?: number
  seed?: string
  variant?: 'solid' | 'dotted'
  color?: ColorName
  isOnInverse?: boolean
  /** The fraction of `size` that stays empty: by default 0.65 around `children`, else 0. */
  innerRatio?: number
  /** Centred inside the rings. */
  children?: ReactNode
}

/** Ring outlines that fade outward. */
export function Contour({
  size,
  ringCount = 5,
  seed = DEFAULT_SEED,
  variant = 'solid',
  color = 'accent',
  isOnInverse = false,
  children,
  innerRatio = children ? 0.65 : 0,
}: ContourProps): ReactElement {
  const colors = useThemeColors()
  const stroke = isOnInverse ? colors.stroke.onInverse : getColor(colors, color)
  const rings = getRings({
    seed,
    count: ringCount,
    radius: getFittingRadius(size, 2),
    innerRatio,
    centerOffset: innerRatio > 0 ? 0.03 : undefined,
  })
  return (
    <RingCanvas size={size} overlay={children}>
      {rings.map((ring, index) => {
        const opacity =
          INNER_OPACITY - ((INNER_OPACITY - OUTER_OPACITY) * index) / Math.max(ringCount - 1, 1)
        return variant === 'dotted' ? (
          <DottedRing key={index} ring={ring} stroke={stroke} spacing={6} opacity={opacity} />
        ) : (
          <Path
            key={index}
            d={ring.path}
            fill="none"
            stroke={stroke}
            strokeOpacity={opacity}
            strokeWidth={0.4 + 0.7 * ring.weight}
          />
        )
      })}
    </RingCanvas>
  )
}
