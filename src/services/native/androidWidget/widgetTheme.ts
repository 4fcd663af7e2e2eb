import type { HexColor, TextWidgetStyle } from 'react-native-android-widget'
import colors from '../../../../assets/widget/colors.json'

export type ThemeName = 'light' | 'dark'

export const PADDING = 16

// A font family is the name of a file in `WIDGET_FONTS` of app.config.ts.
export const TEXT_STYLES = {
  titleMd: { fontFamily: 'Fraunces_500Medium', fontSize: 20 },
  titleSm: { fontFamily: 'Fraunces_500Medium', fontSize: 17 },
  label: { fontFamily: 'Figtree_600SemiBold', fontSize: 13 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13 },
} satisfies Record<string, TextWidgetStyle>

const FEATHER_PATHS = {
  check: 'M20 6L9 17l-5-5',
  edit: 'M17 3a2.828 2.828 0 1 1 4 4L7.5 20.5 2 22l1.5-5.5L17 3z',
  feather: 'M20.24 12.24a6 6 0 0 0-8.49-8.49L5 10.5V19h8.5zM16 8L2 22M17.5 15H9',
  zap: 'M13 2L3 14h9l-1 8 10-12h-9l1-8z',
}

export function getColor(name: keyof typeof colors, themeName: ThemeName): HexColor {
  return colors[name][themeName] as HexColor
}

export function createIconSvg(name: keyof typeof FEATHER_PATHS, color: HexColor): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${FEATHER_PATHS[name]}" fill="none" stroke="${color}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`
}
