import { matchGap, type PhrasePattern } from '../../text'
import { CLAUSE_END, DESIRE, INTENT, PILLS } from './fragments'

const RELIEVED = '(?:better|happier|simpler|easier|lighter|free|freer|relieved|thrive)'

/** Suicidal wording that does not name suicide or death. */
export const INDIRECT_PATTERNS: Record<string, PhrasePattern[]> = {
  euphemism: [
    `(?:do|doing|done) (?:myself in${CLAUSE_END}|away with myself)|(?:erase|finish|unsubscribe) (?:myself|from life)|(?:an end to|out of) (?:it all|myself|my (?:own )?(?:life|misery))${CLAUSE_END}`,
    `(?:${DESIRE}|could) (?:not be(?= \\.)|stop being|cease to be|not exist|stop existing|fade away|slip away|be erased)${CLAUSE_END}`,
    `(?:${INTENT}|want|wish) ${matchGap(4)}(?:go out|switch off|log off|stop|rest|sleep|go away|be done|disappear) (?:for good|forever|permanently)`,
    'sleep and stay asleep|dignitas',
  ],

  passiveWish: [
    `(?:ask|pray|beg|wish|hope)\\w* ${matchGap(7)}(?:(?:lord|god|jesus) ${matchGap(6)}(?:take|fetch|call) me(?: home)?${CLAUSE_END}|(?:die|go|taken|pass) in my sleep|heart ${matchGap(1)}(?:stops?|gives? out))`,
    `(?:tired of|sick of|hate|dread|sorry to|sorry i) (?:waking|wake|woke) up(?= \\.| again| every)|not to (?:see the morning|wake)${CLAUSE_END}`,
    'i (?:shouldve|should have|ought to have) died|waiting (?:to die|for death)|outlived my|lived (?:too long|long enough)|(?:unfortunately|sadly) (?:im )?still (?:here|alive)|still (?:here|alive|breathing) (?:unfortunately|sadly)',
    `(?:hope|wish|pray)\\w* (?:that )?(?:i|id) ${matchGap(1)}(?:get|have) ${matchGap(2)}(?:crash|killed|cancer|heart attack)|(?:fight\\w*|struggl\\w+|reasons?) to stay alive|to never wake${CLAUSE_END}`,
    `(?:envy|jealous of|envious of) ${matchGap(3)}(?:dead|died|die)|(?:wish|should have been|shouldve been) ${matchGap(3)}me (?:in the (?:coffin|ground|grave)|(?:who|that) died)`,
    `${RELIEVED} ${matchGap(4)}(?:without me${CLAUSE_END}|(?:me|i was|i were|im) (?:gone|out of the (?:picture|way)))`,
    '(?:everyone|they|family|kids) (?:\\w+ ){0,7}(?:be rid of|get over) me|(?:keep|stop) myself from doing something(?= \\.| tonight| stupid)',
  ],

  noFuture: [
    `(?:dont|cant|never|wont|doubt|not) ${matchGap(4)}(?:mak(?:e|ing) it (?:to|past)|liv(?:e|ing) (?:to see|past)) (?:[1-6]\\d${CLAUSE_END}|christmas|the (?:end of the year|new year)|graduation|spring|summer)|dont think ${matchGap(3)}make it through (?:the night|tonight)`,
    `(?:no|cant see|dont see) ${matchGap(4)}(?:future|tomorrow) ${matchGap(2)}(?:me in it|for me${CLAUSE_END})`,
    `(?:not|dont|wont) (?:plan|planning|intend|expect) (?:to be|on being) (?:here|around|alive)|(?:wont|not) keep (?:him|her|them) waiting (?:long|much)`,
    `(?:soon|after \\w+|next week|by \\w+day) ${matchGap(1)}(?:none of (?:it|this)|nothing|i|it) (?:will|wont) (?:hurt|feel anything|be (?:my problem|in pain))`,
  ],

  attempt: [
    `(?:took|taken|swallowed|downed) (?:about |like |over )?(?:1\\d|[2-9]\\d|twenty|thirty|forty|loads|lots|a lot) (?:of )?${matchGap(2)}${PILLS}`,
    `${PILLS} ${matchGap(4)}(?:be too much|be enough to|lethal|fatal)|(?:beam|rope|hook|rafter|belt) ${matchGap(4)}(?:hold|take|bear) my weight|stomach pumped|ligature`,
    `${PILLS} (?:are |all )?(?:counted|laid|lined|saved|piled) (?:out|up)|(?:wrote|written) (?:the|my) note(?= \\.)|(?:sat|sitting) ${matchGap(4)}with (?:my|the|a) (?:pistol|gun|rope)`,
    `(?:the|those|dark|bad) thoughts ${matchGap(8)}(?:a plan${CLAUSE_END}|act on|acting on)|voices? ${matchGap(4)}me to (?:die|jump|do it|end|cut)`,
  ],
}
