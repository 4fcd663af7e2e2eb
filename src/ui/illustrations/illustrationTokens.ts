// Illustrations keep these colours in every theme.

export const ringTokens = {
  pointCount: 24,
  harmonics: [
    { frequency: 2, amplitude: 0.02 },
    { frequency: 3, amplitude: 0.015 },
    { frequency: 5, amplitude: 0.007 },
    { frequency: 7, amplitude: 0.004 },
  ],
  phaseDriftRange: 3,
  widthJitter: 0.5,
  centerOffset: 0.1,
} as const

export const sliceTokens = {
  widthJitter: 0.6,
  centerOffset: 0.14,
  fillStops: [
    { offset: 0, color: '#7A2B11' },
    { offset: 0.25, color: '#A03E1A' },
    { offset: 0.5, color: '#BF5A2B' },
    { offset: 0.62, color: '#DB9058' },
    { offset: 0.72, color: '#EBC592' },
    { offset: 1, color: '#F3DDB6' },
  ],
  fillOffsetJitter: 0.09,
  stroke: '#4A1808',
  strokeOpacityBase: 0.22,
  strokeOpacityPerWeight: 0.2,
  outlineFill: '#4A2819',
  outlineScale: 1.035,
} as const

export const medallionColors = {
  starter: { borderColor: '#B9794A', fillColor: '#EFCFA6', strokeColor: '#5A2C12' },
  advanced: { borderColor: '#6F8F80', fillColor: '#CFDCCB', strokeColor: '#224034' },
  sage: { borderColor: '#C9A04A', fillColor: '#2A2018', strokeColor: '#EBC877' },
} as const

export const coverPalettes = [
  { fill: '#24443C', text: '#F6ECD6', shapePrimary: '#DDAE55', shapeSecondary: '#5E8570' },
  { fill: '#A8411B', text: '#FFF4E2', shapePrimary: '#F1CB9B', shapeSecondary: '#6E2610' },
  { fill: '#253A52', text: '#F3EADB', shapePrimary: '#E08B5B', shapeSecondary: '#5F83A3' },
  { fill: '#E2B85C', text: '#2B1F10', shapePrimary: '#2B1F10', shapeSecondary: '#B8582A' },
  { fill: '#5F2B35', text: '#F9E9DC', shapePrimary: '#E3A793', shapeSecondary: '#9B5560' },
  { fill: '#E8DAC0', text: '#2A211A', shapePrimary: '#B5491F', shapeSecondary: '#2F4A5E' },
  { fill: '#2A2521', text: '#F3EADB', shapePrimary: '#D9C7A3', shapeSecondary: '#B5592C' },
  { fill: '#B4C0A0', text: '#1F2A1B', shapePrimary: '#35502F', shapeSecondary: '#F4EAD2' },
] as const
