import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { Ring } from './getRings'
import { sliceTokens } from './illustrationTokens'
import { getCracksPath, getWoodColor, SLICE_VIEW_BOX_SIZE } from './sliceGeometry'

export function SliceBark({ outerRing }: { outerRing: Ring }): ReactElement {
  return (
    <Path
      d={outerRing.path}
      transform={`scale(${sliceTokens.outlineScale})`}
      fill={sliceTokens.outlineFill}
    />
  )
}

export function SliceCracks({ outerRing }: { outerRing: Ring }): ReactElement {
  return <Path d={getCracksPath(outerRing)} fill={sliceTokens.outlineFill} />
}

interface SliceBandsProps {
  rings: readonly Ring[]
  /** The ring count and the size of the whole slice, which set the line width. */
  ringCount: number
  size: number
}

/** Fills `rings` outermost first, so that each covers the middle of the one before. */
export function SliceBands({ rings, ringCount, size }: SliceBandsProps): ReactElement {
  // A line is `weight` points wide, and thinner where the rings would otherwise merge.
  const strokeScale = Math.min(SLICE_VIEW_BOX_SIZE / size, 24 / ringCount, 1.2)
  return (
    <>
      {[...rings].reverse().map(({ path, radiusRatio, weight }, index) => (
        <Path
          key={index}
          d={path}
          fill={getWoodColor(radiusRatio + sliceTokens.fillOffsetJitter * (1 - weight))}
          stroke={sliceTokens.stroke}
          strokeOpacity={
            sliceTokens.strokeOpacityBase + sliceTokens.strokeOpacityPerWeight * weight
          }
          strokeWidth={weight * strokeScale}
        />
      ))}
    </>
  )
}
