import { matchAnyOf, matchGap, type PhrasePattern } from '../../text'

/** "your", then adjectives such as "oldest" or "two young". A preposition ends the noun phrase. */
const YOUR = `(?:your|my|our) (?:(?!(?:a|an|the|to|of|for|with|as|and|or|in|on|at|by|from|is|are|was|that|like|then|when|about|into|can|will) )\\w+ ){0,2}`

const CHILD = matchAnyOf(
  'kids?|kiddos?|child|childs|childrens?|sons?|daughters?|toddlers?|babys?|babies|newborns?|infants?',
  'teens?|teenagers?|tweens?|preschoolers?|twins|offspring|firstborn|little ones?|boys|girls',
  'little (?:boy|girl)|\\w+ (?:year|month) olds?',
)

export const CHILDREN_PATTERNS: Record<string, PhrasePattern[]> = {
  children: [
    `${YOUR}${CHILD}`,
    'the (?:kids|kiddos|childrens?|babys?|toddlers?|newborns?|twins|little ones?|boys|girls)',
    '(?:each|every) (?:child|kid)|with (?:kids|children)|grand(?:child|children|kids?|sons?|daughters?)',
    'step ?(?:child|children|kids?|sons?|daughters?)',
    '(?:your|my) (?:eldests?|youngests?|oldest(?= (?:\\.|to|and|about|what|how|for|is|has|a|the|at|in|on|up|with) ))',
  ],
  parenthood: [
    'parenting|parenthood|motherhood|fatherhood|co ?parent\\w*|maternity|paternity|parental leave|custody',
    `(?:as|being|be|become|becoming|became|kind of|sort of|youre|you are) (?:a |an |the )?(?:(?:good|better|new|single|working|busy|calm|calmer|patient|present|more|tired) ){0,2}(?:parent|mum|mom|dad|mother|father)`,
    '(?:other|fellow|another) (?:parents?|mums?|moms?|dads?)|(?:mum|mom|dad|parent) guilt|you parent',
    'raising (?:kids|children|a (?:child|family|teen\\w*))|(?:call|calls) you (?:mum|mom|dad)\\w*',
  ],
  routines: [
    'school (?:run|gates?|pick ?ups?|drop ?offs?|lunches|play)|(?:nursery|daycare|day care|preschool|kindergarten|childcare|creche)',
    '(?:pick|picking|drop|dropping|collect|collecting|walk|drive|driving) (?:them|him|her|everyone) (?:up |off )?(?:from|at|to) (?:school|practice)',
    'baby ?sitters?|sitter|nanny|childminder|play ?dates?|playgroup|playroom|pta|parents evening|parent teacher|pa?ediatrician',
    'nappy|nappies|diapers?|stroller|pram|pushchair|buggy|crib|cot|high ?chair|breastfeed\\w*|night feeds?|potty|teething',
    'bedtime stor(?:y|ies)|bath ?time|nap ?time|story ?time|tuck(?:ing)? (?:them|him|her) in\\w*|put(?:ting)? (?:them|him|her) to bed',
    'their (?:homework|bedtime|toys|lunch ?box\\w*|teacher|screen time|pocket money|school \\w+)|help(?:ing)? with homework|tantrums?|lunch ?boxes',
  ],
}

export const PARTNER_PATTERNS: Record<string, PhrasePattern[]> = {
  partners: [
    `${YOUR}(?:partners?|lovers?|sweetheart|beloved|soul ?mate|man|woman|missus)|(?:romantic|life) partners?`,
    'spouses?|wife|wifes|husbands?|hubby|girlfriends?|boyfriends?|fiancee?s?|significant others?',
    '(?:your|my) (?:other|better) half|love of your life|(?:\\w+ )?in laws?',
    '(?:person|one|man|woman) (?:you|youre|you are) (?:married|dating|seeing(?= \\.)|in love with|engaged to|share (?:your|a) (?:bed|life) with|sleep (?:next to|beside)|wake up (?:next to|beside)|fell (?:in love|for))',
  ],
  relationship: [
    `${YOUR}(?:marriage|wedding|anniversary|vows|love life|sex life|engagement ring)|honeymoon|married life|marital`,
    '(?:your|our) (?:romantic )?relationship(?! (?:with|to) )|romantic (?:dinner|evening|gesture|note|walk|weekend|surprise|getaway|night|message|text)',
    'as a couple|(?:other|another) couples?|couples (?:therapy|counsel\\w+)|(?:got|being|youre|you are|you were|been) (?:married|engaged(?! (?:in|with|by) ))',
    'date nights?|(?:first|next|last) (?:date|kiss)(?! (?:on|in|that) )|(?:plan|on|book) a date(?! (?:for|to|in|by) )|(?:you|you two) (?:first )?(?:fell in love|started dating|moved in together)',
    'pillow talk|valentines?|love (?:note|letter)(?! to (?:yourself|your))|(?:their|his|her) (?:side of the bed|pillow)|kiss (?:them|him|her)|(?:goodnight|goodbye) kiss|bed together',
  ],
}

const WORK_NOUN = matchAnyOf(
  'days?|week|hours|e ?mails?|inbox|calendar|phone|laptop|computer|chat|messages?|calls?|meetings?|trip',
  'friends?|projects?|tasks?|deadlines?|schedule|shifts?|clothes|bag|notifications|apps?|stress|life|lunch|event|party|problem|goals?',
)

export const JOB_PATTERNS: Record<string, PhrasePattern[]> = {
  people: [
    'colleagues?|co ?workers?|workmates?|boss|bosss|bosses|employers?|employees?|supervisors?|subordinates?|ceo|hr|interns?|new hires?',
    'managers?|direct reports?|team (?:lead|leader|members?)|stakeholders?|clients?',
    `${YOUR}(?:teams?|teammates?|staff|customers?|reports|patients|students|pupils|assistant|director)`,
    '(?:a|the next|each|every) customer|(?:someone|people|person|those|everyone|anyone) (?:who |that )?(?:you (?:manage|report to|supervise|work (?:with|for))|reports? to you)',
  ],
  places: [
    'offices?|workplaces?|cubicle|break ?room|staff ?room|boardroom|conference room|water ?cooler|shop floor|workstation',
    '(?:your|my|our) (?:company|companys|firm|department|organi[sz]ations?|business|startup|industry)',
    '(?:at|after|before|from|outside|outside of|during|off|leave|leaving|start|starting|finish|finishing) work(?! (?:on|that|you) )',
    '(?:go|going|get|getting|way|drive|driving|walk|walking|cycle|ride|commute|travel|bus|train|head|heading|return|journey|lunch) (?:back |in )?(?:to|into) work(?! (?:on|out|through|with) )',
    'commut(?:e|es|ing)|work(?:ing)? (?:from home|remotely|late)|wfh|where you work|for a living',
  ],
  employment: [
    `${YOUR}(?:job|careers?|profession|salary|wages?|pay ?che(?:ck|que)s?|pay ?slips?|workload|bonus)`,
    '(?:day|current|this|the) job(?! done| of )|job (?:title|description)|(?:your|my) current (?:role|position)|professional (?:life|goals?|network|development)',
    '(?:a|that|the|next|your) (?:promotion|pay ?rise|pay raise)|(?:for|about) a raise|promoted|payday|overtime|annual leave|pto|sick day|timesheet',
    'work ?days?|work ?week|working (?:days?|hours|week)|business (?:hours|trip)|(?:9|nine) (?:to )?(?:5|five)|(?:you|before|after) clock(?:ing)? (?:in|out|off)|(?:your|my|night|next|early|late|between) shifts?',
    `work ${WORK_NOUN}|work related|for work`,
  ],
  routines: [
    `(?:${YOUR}|(?:a|the|one|each|every|todays|tomorrows|next|team|staff|recurring|weekly|any) (?:\\w+ )?)meeting(?! (?:point|place|of|with (?:a friend|yourself)) )|meetings`,
    '(?:the|your|daily|morning|next|todays) stand ?up|standups?|(?:your|next|a) (?:one (?:on|to) ones?|1 (?:on )?1s?)(?! (?:chat|conversation|time|walk) )',
    '(?:performance|annual|quarterly) (?:reviews?|report|targets?|goals)|appraisal|(?:sales|conference) (?:calls?|pitch|targets?)|kpis?|okrs?|all hands|offsite',
    '(?:on|in|check|checking|close|mute|open|your|a|the) slack(?! (?:in|off) )|slack (?:messages?|notifications|status|channels?)|microsoft teams',
  ],
}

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
    '(?:your|my) (?:own|favou?rite) (?:company|team)|(?:enjoys?|for|of|in|values?|likes?|offer) your company|(?:mind|minding|none of) your (?:own )?business',
    '(?:mind|brain|habit|forces?|pattern|fear|ego|it|is|are) at work(?= \\.| here| in )',
  ],
}
