import { dimension } from './baseTokens'

export const space = {
  xxs: dimension[4],
  xs: dimension[8],
  sm: dimension[12],
  md: dimension[16],
  lg: dimension[20],
  xl: dimension[24],
  xxl: dimension[32],
  xxxl: dimension[40],
  screenGutter: dimension[24],
} as const

export const cornerRadius = { sm: 8, md: 12, lg: 16, full: 9999 } as const

export const strokeWidth = { divider: 1, control: 1.5, icon: 1.8, progress: 3 } as const

export const componentSize = {
  minTouchTarget: 44,
  buttonHeight: 56,
  textButtonHeight: 44,
  fieldHeight: 52,
  optionMinHeight: 60,
  goalChipHeight: 56,
  badgeHeight: 24,
  navigationBarHeight: 48,
  tabBarHeight: 49,
  icon: 22,
  dayMarker: 34,
  chapterProgress: 40,
  practiceButton: 64,
} as const
