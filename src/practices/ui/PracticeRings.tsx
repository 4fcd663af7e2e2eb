import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import {
  DottedRing,
  getFittingRadius,
  getRings,
  RingCanvas,
  RingStroke,
  useThemeColors,
} from '@/ui'
import type { Practice } from '@domain/records'

const SIZE = 100
/** More rings than this would merge at `SIZE`. */
const MAX_RING_COUNT = 21
/** The sum of the rings' fill opacities. They overlap, so the centre is darkest. */
const TOTAL_FILL_OPACITY = 1.2
const MAX_FILL_OPACITY = 0.2

/** One ring for each check-off, or a dotted one before the first. */
export function PracticeRings({ practice }: { practice: Practice }): ReactElement {
  const color = useThemeColors().stat[practice.stat]
  const { checkOffCount } = practice
  const count = Math.min(Math.max(checkOffCount, 1), MAX_RING_COUNT)
  const rings = getRings({ seed: practice.id, count, radius: getFittingRadius(SIZE, 2) })
  const outerRing = rings.at(-1)

  return (
    <RingCanvas size={SIZE}>
      {rings.map((ring, index) =>
        checkOffCount === 0 ? (
          <DottedRing key={index} ring={ring} stroke={color} />
        ) : (
          <Path
            key={index}
            d={ring.path}
            fill={color}
            fillOpacity={Math.min(TOTAL_FILL_OPACITY / count, MAX_FILL_OPACITY)}
            stroke={color}
            strokeWidth={ring === outerRing ? 0 : 0.8}
          />
        ),
      )}
      {outerRing && checkOffCount > 0 && (
        // A new key draws the outer ring again after each check-off.
        <RingStroke
          key={checkOffCount}
          ring={outerRing}
          progress={1}
          initialProgress={0}
          stroke={color}
          strokeWidth={1.2}
        />
      )}
    </RingCanvas>
  )
}
