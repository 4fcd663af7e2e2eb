import { matchAnyOf, matchGap, type PhrasePattern } from '../../text'
import { CLAUSE_END, OTHER_PERSON, VICTIM } from './fragments'

/** These verbs count with any subject, such as a name. Non-human subjects are masked beforehand. */
const UNAMBIGUOUS_ASSAULT = matchAnyOf(
  '(?:punch|kick|attack|head ?butt|throttl|backhand|thump|shov|smack|wallop|mugg|grop|pummell?)(?:e|s|es|ed|ing)',
  '(?:slap|stab)(?:s|[pb]ed|[pb]ing)|belted|decked|glassed|beats|roofied',
)
const BODY_TARGET =
  '(?:face|head|mouth|jaw|nose|eye|ribs|stomach|belly|chest|neck|throat|wrists?|arms?|hair)'

export const ASSAULT_PATTERNS: Record<string, PhrasePattern[]> = {
  anySubject: [
    `${UNAMBIGUOUS_ASSAULT} ${VICTIM}`,
    `(?:hit|hits|hitting|struck|bit|elbowed|kneed) ${VICTIM} (?:(?:in|across|round|on|over) (?:the|my) ${BODY_TARGET}|with (?:a|his|her|the) (?:belt|cord|stick|fist|shoe|pan|bottle|cane)|again and|last night and)|(?:threw|throws|dragged) me (?:across|against|onto|down)|woke up ${matchGap(4)}sex with me`,
    `(?:beat|beating|roughed) ${VICTIM} (?:up|again|black and blue|senseless|so bad\\w*|until|with a)|(?:beat|kicked|knocked) the \\w+ out of me`,
    `(?:threw|throws|poured|pours) (?:\\w+ )?(?:boiling \\w+|hot \\w+|acid|petrol|knife|mug|ashtray|phone) (?:at|on|over) me|(?:knife|gun|pillow) (?:to|against|over) my ${BODY_TARGET}`,
    'i (?:got|was) (?:jumped|attacked|mugged|punched|slapped|choked|groped|spiked|roofied)(?! up| by (?!a man|my|two|some))|got jumped|drink (?:was|got) spiked|spiked my drink|hands? (?:up|down|inside|under) my (?:skirt|top|shirt|pants|trousers|dress)',
  ],

  knownSubject: [
    `${OTHER_PERSON} ${matchGap(6)}(?:twist|yank|bend|bent|stomp|slam|bash|fractur|dislocat)\\w* (?:on )?my ${BODY_TARGET}`,
    `${OTHER_PERSON} ${matchGap(3)}(?:rough with me|(?:raised|raises) (?:his|her|a) (?:hand|fist) (?:to|at) me|lashe[sd] out with|(?:held|holds?|tied|ties|pins?|pinned) me (?:down|on|to)|(?:bites|burns?|push(?:ed|es)) me (?:over(?! the)|with|when)|forced me${CLAUSE_END}|(?:comes|creeps|climbs) into my (?:room|bed) when|exposed himself)`,
    `${OTHER_PERSON} ${matchGap(3)}(?:in|watch\\w* me|film\\w* me) (?:when |while )?(?:im |i )?(?:in the (?:shower|bath)|undress\\w*|getting changed)`,
  ],

  threat: [
    `(?:said|says?|saying|swore|threat\\w+|texted|told me) ${matchGap(8)}(?:(?:kill|stab|shoot|strangle|batter|jump|beat|finish) me|(?:slit|cut) my throat|no one (?:ever )?finds me|smash my (?:face|head|teeth)|set ${matchGap(2)}(?:on fire|alight)|(?:hurt|kill) (?:the|my|our) (?:dog|cat|kids|family)|(?:leak|post|share|send) (?:my|the) (?:nudes|photos|pics|videos?) ${matchGap(2)}(?:if|unless)|have me killed)`,
    `if (?:anything|something) happens to me ${matchGap(1)}(?:it was|look at|tell the police)|chair (?:under|against) (?:the|my) door`,
    `(?:his|her) (?:key|car|footsteps) ${matchGap(7)}(?:shak(?:e|ing)|freeze|hide|terrified)|flinch\\w* (?:when|whenever|every time) (?:he|she)`,
  ],
}
