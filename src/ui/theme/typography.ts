export const typography = {
  numeral: { fontFamily: 'Fraunces_300Light', fontSize: 64, lineHeight: 68, letterSpacing: -1.5 },
  displayLg: { fontFamily: 'Fraunces_400Regular', fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  displayMd: {
    fontFamily: 'Fraunces_400Regular',
    fontSize: 32,
    lineHeight: 37,
    letterSpacing: -0.7,
  },
  titleLg: { fontFamily: 'Fraunces_400Regular', fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  titleMd: { fontFamily: 'Fraunces_500Medium', fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  titleSm: { fontFamily: 'Fraunces_500Medium', fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  readerLg: {
    fontFamily: 'Fraunces_400Regular_Italic',
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.1,
  },
  readerMd: {
    fontFamily: 'Fraunces_400Regular_Italic',
    fontSize: 17,
    lineHeight: 24,
    letterSpacing: 0,
  },
  mentorLg: {
    fontFamily: 'Fraunces_400Regular',
    fontSize: 20,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  mentorMd: { fontFamily: 'Fraunces_400Regular', fontSize: 17, lineHeight: 25, letterSpacing: 0 },
  mentorSm: { fontFamily: 'Fraunces_400Regular', fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  bodyMd: { fontFamily: 'Figtree_400Regular', fontSize: 17, lineHeight: 24, letterSpacing: 0 },
  bodySm: { fontFamily: 'Figtree_400Regular', fontSize: 15, lineHeight: 21, letterSpacing: 0 },
  labelLg: { fontFamily: 'Figtree_600SemiBold', fontSize: 17, lineHeight: 22, letterSpacing: 0 },
  labelMd: { fontFamily: 'Figtree_600SemiBold', fontSize: 15, lineHeight: 20, letterSpacing: 0 },
  labelSm: { fontFamily: 'Figtree_600SemiBold', fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  caption: { fontFamily: 'Figtree_500Medium', fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
} as const

export type TextVariant = keyof typeof typography
