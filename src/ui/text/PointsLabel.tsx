import type { ReactElement } from 'react'
import type { Stat } from '@domain/records'
import { Text } from './Text'
import { useStatNames } from './useStatNames'

interface PointsLabelProps {
  stat: Stat
  points: number
  /** `large` sets the number in Fraunces. */
  size?: 'small' | 'large'
}

/** "+3 Mind", in the stat's colour. */
export function PointsLabel({ stat, points, size = 'small' }: PointsLabelProps): ReactElement {
  const statName = useStatNames()[stat]
  if (size === 'small')
    return <Text variant="labelSm" color={stat}>{`+${points} ${statName}`}</Text>
  return (
    <Text variant="titleLg" color={stat}>
      {`+${points}`}
      <Text variant="labelSm" color={stat}>{` ${statName}`}</Text>
    </Text>
  )
}
