import { detectProfileAssumptions, type LifeCircumstance } from '@domain/plans'

/** Whether any of `texts` assumes children, a partner or a job that `circumstances` lacks. */
export function hasUnsupportedAssumption(
  texts: string[],
  circumstances: LifeCircumstance[],
): boolean {
  return texts
    .flatMap((text) => detectProfileAssumptions(text))
    .some((assumption) => !circumstances.includes(assumption))
}
