import { type PhrasePattern } from '../../../text'

/** Wording that uses the same words and assumes nothing. It is masked first. */
export const NEUTRAL_PATTERNS: Record<string, PhrasePattern[]> = {
  childhood: [
    'inner (?:child|kid|teenager)|baby steps?|childs (?:pose|play)|(?:in|since|from) (?:your|my) (?:early |late )?teens|teen years',
    '(?:your|my) (?:\\w+ (?:year old)|child|teen|kid) self|(?:your|my) (?:own )?baby (?:photos?|pictures?|brother|sister)|kid (?:brother|sister)',
    'the (?:kids|children|boys|girls|baby) (?:you|who)|(?:your|my) (?:other|own) parents?',
  ],
  otherPartners: [
    '(?:accountability|study|training|workout|gym|running|walking|practice|conversation|sparring|writing|reading|language|lab|dance|thinking|habit) partners?',
  ],
  otherWork: [
    '(?:your|my) (?:only|one|first|whole|main|sole) job (?:is|today|now|here|for)|(?:your|my) job (?:here |now |today )?is (?:only |just |simply |not )?to|(?:not|isnt) (?:your|my) job',
    '(?:do|does|doing|did|finish|for) the job|(?:post|box|ticket|doctors|lost property) office|(?:password|task|file) manager|boss of|your own boss|final boss|email client',
    '(?:your|my) (?:own|favou?rite) (?:company|team)|(?:enjoys?|for|of|in|values?|likes?|offer) your company|(?:mind|minding|none of|about) your (?:own )?business',
    '(?:mind|brain|habit|forces?|pattern|fear|ego|it|is|are) at work(?= \\.| here| in )',
    'your own manager|executive function',
  ],
}
