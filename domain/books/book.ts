export const GOALS = [
  'habits',
  'stoicism',
  'career',
  'relationships',
  'focus',
  'confidence',
  'calm',
  'health',
  'money',
  'creativity',
  'purpose',
  'leadership',
] as const

export type Goal = (typeof GOALS)[number]

export interface Book {
  id: string
  title: string
  author: string
  goalTags: Goal[]
  source: 'catalog' | 'generated'
}
