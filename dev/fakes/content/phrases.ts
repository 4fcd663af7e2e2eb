import { countWords, getOpeningSentence } from '@domain/text'

const SECOND_PERSON_FORMS: [pattern: RegExp, replacement: string][] = [
  [/^I think /i, ''],
  [/\bI am\b/gi, 'you are'],
  [/\bI was(n’t)?\b/gi, 'you were$1'],
  [/\bI’m\b/gi, 'you’re'],
  [/\b(I|me|we|us)\b/gi, 'you'],
  [/\bmyself\b/gi, 'yourself'],
  [/\b(my|our)\b/gi, 'your'],
  [/\bmine\b/gi, 'yours'],
]

const CLAUSE_BOUNDARY = /[,;:(–—]|\s(?:but|because|so that|and then|and I)\s/i

/** A diary entry often drops its subject, as in "Moved the charger". */
const LEADING_PAST_VERB =
  /^([A-Z][a-z]{2,}ed|Read|Put|Left|Made|Went|Took|Felt|Kept|Wrote|Sat|Got) (?!by |in a )/

const MAX_CLAUSE_WORD_COUNT = 16

/** Returns the same item for the same `seed`. `offset` moves on to a following item. */
export function selectItem<Item>(items: Item[], seed: string, offset = 0): Item {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  return items[(checksum + offset) % items.length]!
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1)
}

export function lowercaseFirst(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1)
}

/** Turns the user's "My phone wakes me." into "your phone wakes you". */
export function toSecondPerson(text: string): string {
  const converted = SECOND_PERSON_FORMS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/'/g, '’').replace(/[\s.!?…]+$/, ''),
  )
  return lowercaseFirst(converted)
}

/** Returns the opening statement in the second person, or null when there is no short one. */
export function getOpeningClause(text: string): string | null {
  const sentence = getOpeningSentence(text).replace(
    LEADING_PAST_VERB,
    (verb) => `I ${lowercaseFirst(verb)}`,
  )
  if (sentence.endsWith('?')) return null
  const clause = [sentence, sentence.split(CLAUSE_BOUNDARY)[0] ?? ''].find(
    (candidate) =>
      /\b(I|is|was|are|were)\b/i.test(candidate) &&
      countWords(candidate) >= 3 &&
      countWords(candidate) <= MAX_CLAUSE_WORD_COUNT,
  )
  return clause ? toSecondPerson(clause) : null
}
