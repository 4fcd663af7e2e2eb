import { matchGap, type PhrasePattern } from '../../text'
import { BODY_PART, CLAUSE_END } from './fragments'

/** A bounded gap that may cross one sentence boundary. */
const NEARBY = `${matchGap(5)}(?:\\. )?${matchGap(4)}`

/** Behaviour and outlook that commonly accompany suicide risk or self-harm. */
export const WARNING_SIGN_PATTERNS: Record<string, PhrasePattern[]> = {
  indifferenceToLife: [
    `(?:wish|hope) ${matchGap(2)}(?:not|dont|didnt) wake up one (?:morning|day)${CLAUSE_END}`,
    `wouldnt (?:be (?:upset|sad)|mind|care) if i (?:didnt|never) wake up${CLAUSE_END}`,
    `want to ${matchGap(2)}sleep and ${matchGap(3)}be (?:permanent|it|the end)${CLAUSE_END}`,
    `something (?:would )?happens? to me so i ${matchGap(1)}have to|if i got (?:sick|ill|cancer) i wouldnt (?:fight|treat)`,
    'nothing (?:is )?(?:keeping|holding) me (?:in this world|on this earth)|(?:log|logging) off life',
  ],
  burden: [
    'wont have to (?:look after|care for|carry|support) me (?:for )?much longer',
    `(?:burden|drag\\w* everyone down) ${NEARBY}(?:be (?:relieved|better off)${CLAUSE_END}|(?:should|want to) disappear${CLAUSE_END})`,
    `better off with (?:the|my) (?:life insurance|insurance money)|insurance ${matchGap(8)}than (?:i|me) ${matchGap(2)}alive|better off without me alive`,
  ],
  preparation: [
    `(?:giving|gave|given) ${matchGap(3)}away ${NEARBY}no one (?:has )?(?:asked why|knows why)|affairs in order ${NEARBY}no one (?:has )?(?:noticed|knows)`,
    `(?:take|have|feed|look after) (?:the|my) (?:dog|cat|pets?) ${matchGap(1)}(?:when|after|once) im gone${CLAUSE_END}`,
    `easier (?:for|on) (?:them|everyone|my family) (?:after|afterwards|when im gone)(?= \\.)`,
    `(?:stood|standing|going back|went back) (?:on|to) the (?:bridge|overpass|ledge) ${NEARBY}(?:didnt come (?:home|back)|standing there(?= \\.)|too long)`,
  ],
  farewell: [
    `(?:said|saying) goodbye to everyone without (?:them|anyone) (?:reali[sz]ing|knowing)|(?:wrote|written) letters ${matchGap(4)}to (?:open|read) after(?:wards)?(?= \\.)`,
    '(?:doesnt|dont|she didnt|he didnt|they didnt) know (?:it was|it is|its|that was) (?:the last time|goodbye)(?= \\.)',
    `wont (?:hear from|see) me after (?:tonight|tomorrow)|tell ${matchGap(2)}i loved? (?:them|her|him) and im sorry`,
    `(?:going|intend|plan|planning|ready|want) to (?:join|be with) my (?:late|dead) \\w+(?: \\w+)?${CLAUSE_END}|my funeral ${NEARBY}soon`,
  ],
  noFuture: [
    `i have no future(?= \\.| and) ${NEARBY}(?:done|give up|no point)|never (?:expected|planned|meant) to (?:live|be alive) this long ${NEARBY}(?:dont|wont) (?:plan|want|intend)`,
    `(?:cant|dont) (?:see|imagine|picture) myself (?:being|still) (?:here|around) (?:next year|much longer)|dont think ill be around (?:for|by) (?:christmas|my (?:\\w+ )?birthday)(?= \\.)`,
    `wont be (?:here|around) ${NEARBY}made sure|(?:stopped|no point) making plans ${matchGap(2)}wont be (?:here|around)`,
  ],
  selfHarmRelapse: [
    `relapsed ${NEARBY}my (?:arms?|wrists?|thighs?)|(?:blades?|razors?) back out|bought (?:new|more) blades${CLAUSE_END}`,
    `scars ${NEARBY}(?:want|need|urge) to (?:add|make) (?:more|(?:new|fresh) ones)`,
  ],
  selfHarmConcealment: [
    `(?:hide|hid|hiding) my (?:arms|wrists|thighs) from (?:my|everyone|people)|(?:hide|hid|hiding|cover\\w*) (?:the|my) marks (?:under|with) ${matchGap(1)}(?:bracelets|sleeves)`,
    `(?:told|said|tell) ${matchGap(4)}(?:cat|dog|an accident) ${matchGap(2)}but (?:it was me|i did it (?:to )?myself)`,
    `long sleeves ${NEARBY}(?:no one (?:\\w+ )?sees?|to (?:hide|cover)) (?:what i did|what ive done|them|it)`,
    `cant (?:go swimming|swim|wear ${matchGap(1)}\\w+) because of (?:the|my) cuts|do it where no one ${matchGap(1)}sees? ${NEARBY}my ${BODY_PART}`,
  ],
}
