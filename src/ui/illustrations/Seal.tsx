import { useId, type ReactElement } from 'react'
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg'
import { getRings } from './getRings'
import { RingCanvas } from './RingCanvas'
import { SEAL_EDGE_PATH, SEAL_INSET_PATH } from './waxPaths'

const MIN_RING_COUNT = 3
const MAX_RING_COUNT = 7
const DIAGONAL = { x1: 0.2, y1: 0, x2: 0.8, y2: 1 }

interface SealProps {
  size: number
  /** The streak length. It is clamped to 3–7. */
  ringCount: number
}

/** The wax seal of a finished day. */
export function Seal({ size, ringCount }: SealProps): ReactElement {
  const id = useId()
  const rings = getRings({
    seed: 'seal-35',
    count: Math.min(Math.max(ringCount, MIN_RING_COUNT), MAX_RING_COUNT),
    radius: 57,
    widthJitter: 0.3,
    centerOffset: 0.14,
  })
  const ringsPath = rings.map((ring) => ring.path).join('')
  return (
    <RingCanvas size={size} viewBoxSize={208}>
      <Defs>
        <LinearGradient id={`${id}edge`} {...DIAGONAL}>
          <Stop offset={0} stopColor="#DB7040" />
          <Stop offset={0.5} stopColor="#B5481E" />
          <Stop offset={1} stopColor="#8A3112" />
        </LinearGradient>
        <LinearGradient id={`${id}inset`} {...DIAGONAL}>
          <Stop offset={0} stopColor="#8F3313" />
          <Stop offset={1} stopColor="#BA4F24" />
        </LinearGradient>
        <LinearGradient id={`${id}bevel`} {...DIAGONAL}>
          <Stop offset={0} stopColor="#66210B" />
          <Stop offset={0.55} stopColor="#963815" />
          <Stop offset={1} stopColor="#EE9564" />
        </LinearGradient>
        <LinearGradient id={`${id}highlight`} {...DIAGONAL} x2={0.7} y2={0.8}>
          <Stop offset={0} stopColor="#FFD2B0" stopOpacity={0.75} />
          <Stop offset={0.55} stopColor="#FFD2B0" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={SEAL_EDGE_PATH} transform="translate(2 8)" fill="#3B1D12" opacity={0.12} />
      <Path d={SEAL_EDGE_PATH} transform="translate(1 3.5)" fill="#6E2610" />
      <Path d={SEAL_EDGE_PATH} fill={`url(#${id}edge)`} />
      <Path
        d={SEAL_EDGE_PATH}
        transform="scale(0.93)"
        fill="none"
        stroke={`url(#${id}highlight)`}
        strokeWidth={2.5}
      />
      <Path
        d={SEAL_INSET_PATH}
        fill={`url(#${id}inset)`}
        stroke={`url(#${id}bevel)`}
        strokeWidth={4}
      />
      <Path
        d={ringsPath}
        transform="translate(0.9 1.5)"
        fill="none"
        stroke="#66210B"
        strokeWidth={2.9}
        opacity={0.8}
      />
      <Path d={ringsPath} fill="none" stroke="#E88A58" strokeWidth={2.9} />
      <Circle cx={rings[0]?.center.x} cy={rings[0]?.center.y} r={2.3} fill="#F3AE80" />
    </RingCanvas>
  )
}
