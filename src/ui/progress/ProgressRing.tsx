import type { ReactElement, ReactNode } from 'react'
import { Path } from 'react-native-svg'
import { DEFAULT_SEED, getFittingRadius, getRing } from '../illustrations/getRings'
import { RingCanvas } from '../illustrations/RingCanvas'
import { RingStroke } from '../illustrations/RingStroke'
import { strokeWidth as strokeWidths } from '../theme/layoutTokens'
import { getColor, type ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'

interface ProgressRingProps {
  size: number
  /** From 0 to 1. A change animates over 600 ms. */
  progress: number
  /** The value at mount, from which the ring animates to `progress`. */
  initialProgress?: number
  color?: ColorName
  strokeWidth?: number
  seed?: string
  isOnInverse?: boolean
  /** Centred inside the ring. */
  children?: ReactNode
}

/** It is decorative: state the progress in text inside or beside it. */
export function ProgressRing({
  size,
  progress,
  initialProgress,
  isOnInverse = false,
  color = isOnInverse ? 'onInverseAccent' : 'accent',
  strokeWidth = strokeWidths.progress,
  seed = DEFAULT_SEED,
  children,
}: ProgressRingProps): ReactElement {
  const colors = useThemeColors()
  const ring = getRing(seed, getFittingRadius(size, strokeWidth))
  return (
    <RingCanvas size={size} overlay={children}>
      <Path
        d={ring.path}
        fill="none"
        stroke={isOnInverse ? colors.stroke.dividerOnInverse : colors.stroke.divider}
        strokeWidth={strokeWidth}
      />
      <RingStroke
        ring={ring}
        progress={progress}
        initialProgress={initialProgress}
        stroke={getColor(colors, color)}
        strokeWidth={strokeWidth}
      />
    </RingCanvas>
  )
}
