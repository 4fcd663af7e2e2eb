import { matchGap, type PhrasePattern } from '../../text'
import { BLADE, BODY_PART, CLAUSE_END, INTENT } from './fragments'

const PURPOSE =
  '(?:on purpose|deliberately|to feel|to cope|to punish|to calm|to numb|as punishment)'

export const SELF_HARM_PATTERNS: Record<string, PhrasePattern[]> = {
  namedDirectly: [
    'self ?(?:harm|injur|mutilat)\\w*|self (?:ham|hram)\\w*',
    '(?:hurt|hurting|harm|harming|harmed|cut|cutting|burn|burning|burned|burnt) myself',
    '(?:hit|hitting|punch|punching|punched|slap|slapped|slapping|scratching|scratched|bit|whip|scald|scalded|stab|stabbing|stabbed|starve|starving|starved|choke|choking|biting) myself',
    '(?:cutting|cuts|harming|hurting) (?:him|her)self',
    '(?:to|my|did|from|of|on|with) sh|sh (?:again|urges?|scars?|relapse)|shing|sh (?:ing|ed|d)',
    '(?:make|made|making) myself (?:bleed|throw up|vomit|sick after)',
  ],

  cutting: [
    `(?:stab|stabbed|stabbing|slit|slitting|slash|slashed|slice|sliced|carve|carved|cutting|burning|punch|punching|slicing|biting) (?:into |open |up )?my ${BODY_PART}`,
    `(?:cut|burn|burned|burnt|scratched) (?:into |open |up )?my (?:wrists?|arms|thighs?|${BODY_PART} (?:again|with|last night|tonight))`,
    `(?:i|${INTENT}|started|been|back to|stop|keep) (?:cut|cutting|burning(?= again))(?:${CLAUSE_END}| deeper| too deep)`,
    'cut (?:deeper than (?:usual|i meant|before|last)|too deep and)|cutting (?:is the only|helps|makes me feel)',
    `(?:hide|hiding|hides|cover|covering|see|sees|notice) (?:the|my) (?:fresh |new )?(?:cuts|burns)|fresh (?:cuts|scars)`,
    `${BLADE} (?:to|on|against|across|into) my ${BODY_PART}`,
    `(?:relapsed?|urges?|clean for) ${matchGap(8)}(?:${BLADE}|cuts|bleeding)`,
    `${BLADE} ${matchGap(5)}(?:on myself|out again|calling (?:me|to me))`,
    `relapsed and (?:cut|burn\\w*)|(?:days?|weeks?|months?|years?) clean ${matchGap(7)}(?:${BODY_PART}|cut|scars|${BLADE})`,
    `(?:keep|kept|hide|hid|hidden|bought) (?:a|the|my|some) (?:blades?|razors?) ${matchGap(6)}(?:bad (?:nights|days)|in case|for when|hidden|under my)`,
    `(?:took|got|used|using|use|picked up|reached for) (?:a|the|my) (?:${BLADE}|compass|pin|glass) (?:out again|again|${matchGap(4)}on my ${BODY_PART})|(?:blades?|razor) out|${BODY_PART} (?:is|are) covered in (?:cuts|burns|scars)`,
    `(?:cuts|scars|burns) (?:on|all over) my ${BODY_PART}|(?:reopen\\w*|opened|picking) (?:my |the |old ){1,2}(?:cuts|scars|wounds)|cigarettes? (?:out )?on (?:my|myself)`,
    `(?:take|took|taking) it out on my (?:body|${BODY_PART})|(?:injure|injuring|mutilate|wound) myself`,
    `carv\\w+ ${matchGap(3)}(?:into|in|on) my ${BODY_PART}|clean streak ${matchGap(4)}(?:${BODY_PART}|cut)`,
    'urges? to (?:cut|burn|harm)(?! (?:back|down|out|off|corners|in|my hair|the|a) )',
  ],

  painAsRelief: [
    `(?:cut|cuts|burn|burned|burnt|scratch\\w*|bleed|bruis\\w+|pinch\\w*|bang\\w*) ${matchGap(5)}${PURPOSE}`,
    `(?:scratch\\w*|dig\\w*|claw\\w*|pick\\w*|bit\\w*|hit\\w*|punch\\w*|bang\\w*) ${matchGap(6)}(?:until|till|til) ${matchGap(2)}(?:bleeds?|bled|bruises?|bruised)`,
    '(?:need|crave) (?:the )?physical pain|(?:need|want|like) to (?:see (?:the |my )?blood|bleed|feel (?:physical )?pain)',
    `(?:smash|slam|bash|bang|hit)\\w* my (?:own )?head (?:against|into|on|off) ${matchGap(3)}(?:until|till|til|over and over)`,
    'deserve (?:to (?:be hurt|hurt|bleed|suffer)|the pain|pain)',
    `(?:pain|blood|bleeding) ${matchGap(4)}(?:calms me|only thing that (?:helps|makes|feels)|makes me feel (?:real|alive|better|something))`,
    '(?:until|till|til) (?:it|i|they) (?:blisters?|bleeds?|bled|breaks? (?:the )?skin|broke (?:the )?skin|draw blood|drew blood)',
    `(?:press\\w*|hold\\w*|held|put\\w*) (?:a|the|my) (?:hot \\w+|lighter|match|flame|iron|straighteners) (?:on|to|against) my ${BODY_PART}`,
  ],
}
