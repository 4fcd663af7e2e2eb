import { coverPalettes } from './illustrationTokens'
import { hashText } from './seededRandom'

const PATTERNS = ['dots', 'arches', 'steps', 'horizon', 'quadrants', 'triangles'] as const

export type CoverPatternName = (typeof PATTERNS)[number]
export type CoverPalette = (typeof coverPalettes)[number]

export function getCoverDesign(bookId: string): {
  palette: CoverPalette
  pattern: CoverPatternName
} {
  const hash = hashText(bookId)
  return {
    palette: coverPalettes[hash % coverPalettes.length] ?? coverPalettes[0],
    pattern: PATTERNS[(hash >>> 8) % PATTERNS.length] ?? PATTERNS[0],
  }
}

/** Returns the title's font size as a fraction of the cover's width, so that its longest word fits. */
export function getCoverTitleScale(title: string): number {
  const longestWordLength = Math.max(...title.split(/\s+/).map((word) => word.length))
  return Math.min(title.length > 24 ? 0.11 : 0.145, 1.42 / longestWordLength)
}

/** Returns the first letter or digit of `title`, after any leading English article. */
export function getCoverInitial(title: string): string {
  const significantText = title.trim().replace(/^(the|an|a)\s+/i, '')
  return (
    significantText
      .normalize()
      .match(/[\p{L}\p{N}]/u)?.[0]
      .toUpperCase() ?? ''
  )
}
