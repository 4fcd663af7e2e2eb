import type { HistoryShape } from './buildHistory'
import type { SeedName } from './seedNames'

export const SEEDS: Record<SeedName, HistoryShape> = {
  day1: { dayCount: 0, bookIds: ['atomic-habits'] },
  streak6: { dayCount: 6, bookIds: ['atomic-habits'], practiceCount: 2 },
  missedDay: { dayCount: 6, bookIds: ['atomic-habits'], missedDayIndexes: [5], practiceCount: 2 },
  freeTier: { dayCount: 16, bookIds: ['atomic-habits'] },
  fivePractices: { dayCount: 8, bookIds: ['atomic-habits'], practiceCount: 5 },
  lastChapter: { dayCount: 6, bookIds: ['deep-work'], practiceCount: 2 },
  day120: {
    dayCount: 120,
    bookIds: [
      'the-power-of-habit',
      'grit',
      'four-thousand-weeks',
      'essentialism',
      'mindset',
      'chatter',
      'how-to-think-like-a-roman-emperor',
      'nonviolent-communication',
      'deep-work',
      'meditations',
      'atomic-habits',
    ],
    missedDayIndexes: [41],
    practiceCount: 4,
  },
}
