export const SEED_LABELS = {
  day1: 'Day 1',
  streak6: 'A streak of 6',
  missedDay: 'A missed day',
  freeTier: 'Free, after day 15',
  fivePractices: 'Five practices',
  lastChapter: 'The last chapter of a book',
  day120: '120 days in',
}

export type SeedName = keyof typeof SEED_LABELS

export const SEED_NAMES = Object.keys(SEED_LABELS) as SeedName[]
