import Feather from '@expo/vector-icons/Feather'
import type { ReactElement } from 'react'
import { componentSize } from '../theme/layoutTokens'
import { getColor, type ColorName } from '../theme/themes'
import { useThemeColors } from '../theme/useThemeColors'

export type IconName = keyof typeof Feather.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorName
}

/** A Feather icon. It is hidden from screen readers: the control around it has the label. */
export function Icon({
  name,
  size = componentSize.icon,
  color = 'primary',
}: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={getColor(useThemeColors(), color)} />
}
