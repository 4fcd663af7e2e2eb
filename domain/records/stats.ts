export const STATS = ['body', 'mind', 'soul', 'spirit'] as const

export type Stat = (typeof STATS)[number]

export type StatPoints = Record<Stat, number>

export const ZERO_POINTS: StatPoints = { body: 0, mind: 0, soul: 0, spirit: 0 }
