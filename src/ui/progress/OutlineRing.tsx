import type { ReactElement, ReactNode } from 'react'
import { Path } from 'react-native-svg'
import { DEFAULT_SEED, getFittingRadius, getRing } from '../illustrations/getRings'
import { RingCanvas } from '../illustrations/RingCanvas'
import { DottedRing } from '../illustrations/RingStroke'

interface OutlineRingProps {
  size: number
  /** A colour value, from `useThemeColors`. */
  stroke: string
  strokeWidth?: number
  isDotted?: boolean
  seed?: string
  children?: ReactNode
}

/** One closed, static ring around `children`. */
export function OutlineRing({
  size,
  stroke,
  strokeWidth = 1.5,
  isDotted = false,
  seed = DEFAULT_SEED,
  children,
}: OutlineRingProps): ReactElement {
  const ring = getRing(seed, getFittingRadius(size, strokeWidth))
  return (
    <RingCanvas size={size} overlay={children}>
      {isDotted ? (
        <DottedRing ring={ring} stroke={stroke} strokeWidth={strokeWidth} />
      ) : (
        <Path d={ring.path} fill="none" stroke={stroke} strokeWidth={strokeWidth} />
      )}
    </RingCanvas>
  )
}
