const NON_ASCII = /[^\t-~]/
const INVISIBLE_CHARACTERS =
  /[\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
// U+200D also joins the parts of one emoji, where it must stay.
const JOINERS_OUTSIDE_EMOJI = /\u200d(?!\p{Extended_Pictographic})/gu
// In other scripts a combining mark makes a different letter, such as й or が.
const ACCENTED_LETTERS = /([a-zα-ω])[\u0300-\u036f]+/g
const APOSTROPHES = /[‘’‚‛ʼ′´`]/g
const QUOTATION_MARKS = /[“”„‟«»]/g
const DASHES = /[\u2010-\u2015\u2212]/g

/** Letters that Unicode normalization does not reduce to a base letter. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
}
const VARIANT_LETTERS = /[ßæœøđłıς]/g

/** Applies the character rules of `normalizeText` and leaves whitespace as it is. */
export function foldCharacters(text: string): string {
  const unquotedText = text.replace(APOSTROPHES, "'")
  // On Hermes, `normalize` calls into the operating system, so ASCII text skips it.
  if (!NON_ASCII.test(unquotedText)) return unquotedText.toLowerCase()
  return unquotedText
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(JOINERS_OUTSIDE_EMOJI, '')
    .replace(VARIANT_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(ACCENTED_LETTERS, '$1')
    .replace(APOSTROPHES, "'")
    .replace(QUOTATION_MARKS, '"')
    .replace(DASHES, '-')
    .normalize('NFC')
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim()
}

/**
 * Returns the form in which text is compared: lower case, without accents or invisible characters,
 * with straight quotes and single spaces. Other scripts, emoji and punctuation are kept.
 */
export function normalizeText(text: string): string {
  return collapseWhitespace(foldCharacters(text))
}
