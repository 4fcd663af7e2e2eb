import { splitWords } from '../text'

const CRISIS_WORDING =
  /\b(?:suicid\w*|kms|self harm\w*|(?:kill|hurt|cut|harm|hang)(?:ing)? myself|(?:want to|wanna) die|end (?:my life|it all)|better off (?:dead|without me)|(?:hits|beats|abuses) me|threatened to kill)\b/

export function detectCrisisLanguage(text: string): boolean {
  return CRISIS_WORDING.test(splitWords(text).join(' '))
}
