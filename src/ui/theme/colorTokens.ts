import { palette } from './baseTokens'

const light = {
  surface: {
    screen: palette.neutral[50],
    raised: palette.neutral[0],
    sunken: palette.neutral[100],
    accent: palette.orange[100],
    inverse: palette.orange[900],
    scrim: '#211A158F',
  },
  text: {
    primary: palette.neutral[900],
    secondary: palette.neutral[600],
    accent: palette.orange[600],
    error: palette.red[600],
    onPrimary: palette.neutral[0],
    onAccent: palette.neutral[0],
    onInverse: palette.orange[50],
    onInverseSecondary: palette.orange[200],
    onInverseControl: palette.orange[900],
    onInverseAccent: palette.orange[300],
  },
  control: {
    primary: palette.neutral[900],
    accent: palette.orange[600],
    onInverse: palette.orange[50],
    selection: palette.orange[500],
    segment: palette.neutral[0],
    thumb: palette.neutral[0],
  },
  stroke: {
    divider: palette.neutral[200],
    control: palette.neutral[400],
    onInverse: palette.orange[400],
    dividerOnInverse: '#FBF0E033',
  },
  stat: {
    body: palette.green[600],
    mind: palette.blue[600],
    soul: palette.rose[600],
    spirit: palette.yellow[600],
  },
}

export type ColorTokens = {
  [Group in keyof typeof light]: Record<keyof (typeof light)[Group], string>
}

const evening: ColorTokens = {
  surface: {
    screen: palette.warmNeutral[50],
    raised: palette.warmNeutral[0],
    sunken: palette.warmNeutral[100],
    accent: palette.orange[150],
    inverse: palette.orange[850],
    scrim: '#35261B8F',
  },
  text: {
    primary: palette.warmNeutral[900],
    secondary: palette.warmNeutral[600],
    accent: palette.orange[700],
    error: palette.red[700],
    onPrimary: palette.warmNeutral[0],
    onAccent: palette.warmNeutral[0],
    onInverse: palette.orange[50],
    onInverseSecondary: palette.orange[200],
    onInverseControl: palette.orange[900],
    onInverseAccent: palette.orange[300],
  },
  control: {
    primary: palette.warmNeutral[900],
    accent: palette.orange[700],
    onInverse: palette.orange[50],
    selection: palette.orange[500],
    segment: palette.warmNeutral[0],
    thumb: palette.neutral[0],
  },
  stroke: {
    divider: palette.warmNeutral[200],
    control: palette.warmNeutral[400],
    onInverse: palette.orange[400],
    dividerOnInverse: '#FBF0E033',
  },
  stat: {
    body: palette.green[700],
    mind: palette.blue[700],
    soul: palette.rose[700],
    spirit: palette.yellow[700],
  },
}

const dark: ColorTokens = {
  surface: {
    screen: palette.darkNeutral[900],
    raised: palette.darkNeutral[800],
    sunken: palette.darkNeutral[750],
    accent: palette.orange[950],
    inverse: palette.orange[900],
    scrim: '#000000A6',
  },
  text: {
    primary: palette.darkNeutral[50],
    secondary: palette.darkNeutral[300],
    accent: palette.orange[400],
    error: palette.red[300],
    onPrimary: palette.darkNeutral[900],
    onAccent: palette.darkNeutral[900],
    onInverse: palette.orange[50],
    onInverseSecondary: palette.orange[200],
    onInverseControl: palette.orange[900],
    onInverseAccent: palette.orange[300],
  },
  control: {
    primary: palette.darkNeutral[50],
    accent: palette.orange[400],
    onInverse: palette.orange[50],
    selection: palette.orange[500],
    segment: palette.darkNeutral[700],
    thumb: palette.neutral[0],
  },
  stroke: {
    divider: palette.darkNeutral[700],
    control: palette.darkNeutral[500],
    onInverse: palette.orange[400],
    dividerOnInverse: '#FBF0E033',
  },
  stat: {
    body: palette.green[300],
    mind: palette.blue[300],
    soul: palette.rose[300],
    spirit: palette.yellow[300],
  },
}

export const colorTokens: Record<'light' | 'evening' | 'dark', ColorTokens> = {
  light,
  evening,
  dark,
}
