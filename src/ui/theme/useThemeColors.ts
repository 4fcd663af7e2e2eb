import { useUnistyles } from 'react-native-unistyles'
import type { ColorTokens } from './colorTokens'

/** Returns the current colours for props that are not styles, such as an SVG `fill`. */
export function useThemeColors(): ColorTokens {
  return useUnistyles().theme.color
}
