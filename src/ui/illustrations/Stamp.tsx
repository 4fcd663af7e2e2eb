import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { useThemeColors } from '../theme/useThemeColors'
import { getRings } from './getRings'
import { RingCanvas } from './RingCanvas'
import { STAMP_EDGE_PATH } from './waxPaths'

interface StampProps {
  size: number
  seed?: string
  isOnInverse?: boolean
}

/** The flat seal: a sealed day's marker and the brand mark. */
export function Stamp({ size, seed = 'stamp', isOnInverse = false }: StampProps): ReactElement {
  const colors = useThemeColors()
  const rings = getRings({ seed, count: 3, radius: 31.5, widthJitter: 0.3, centerOffset: 0.16 })
  return (
    <RingCanvas size={size} viewBoxSize={100}>
      <Path
        d={STAMP_EDGE_PATH}
        fill={isOnInverse ? colors.text.onInverseAccent : colors.control.accent}
      />
      <Path
        d={rings.map((ring) => ring.path).join('')}
        fill="none"
        stroke={isOnInverse ? colors.surface.inverse : colors.surface.screen}
        strokeWidth={3}
        opacity={0.6}
      />
    </RingCanvas>
  )
}
