import type { Stat } from '@domain/records'
import { colorTokens, type ColorTokens } from './colorTokens'
import { componentSize, cornerRadius, space, strokeWidth } from './layoutTokens'
import { typography } from './typography'

const sharedTokens = { typography, space, cornerRadius, strokeWidth, componentSize }

/** Values for the `boxShadow` style. */
const shadow = {
  card: '0px 1px 2px #3B1D120F, 0px 6px 16px #3B1D120F',
  cover: '0px 1px 2px #3B1D1233, 0px 6px 12px #3B1D1224',
  control: '0px 1px 3px #3B1D1229',
}

/** The functional tier: the only tokens that components read. */
export type Theme = typeof sharedTokens & { color: ColorTokens; shadow: typeof shadow }

export type ThemeName = keyof typeof colorTokens

export const themes: Record<ThemeName, Theme> = {
  light: { ...sharedTokens, color: colorTokens.light, shadow },
  evening: { ...sharedTokens, color: colorTokens.evening, shadow },
  dark: {
    ...sharedTokens,
    color: colorTokens.dark,
    shadow: { ...shadow, card: '0px 0px 0px #00000000' },
  },
}

/** A text colour or a stat's colour. */
export type ColorName = keyof ColorTokens['text'] | Stat

export function getColor(colors: ColorTokens, name: ColorName): string {
  return { ...colors.text, ...colors.stat }[name]
}
