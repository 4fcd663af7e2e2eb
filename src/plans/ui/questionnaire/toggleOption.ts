import { LIFE_OPTIONS } from '@domain/plans'

/** Returns the selection of a `multi` question. "None of these" excludes every other option. */
export function toggleOption(selectedOptions: string[], option: string): string[] {
  if (selectedOptions.includes(option)) return selectedOptions.filter((item) => item !== option)
  if (option === LIFE_OPTIONS.none) return [option]
  return [...selectedOptions.filter((item) => item !== LIFE_OPTIONS.none), option]
}
