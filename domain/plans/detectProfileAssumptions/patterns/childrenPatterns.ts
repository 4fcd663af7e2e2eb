import { matchAnyOf, matchGap, type PhrasePattern } from '../../../text'
import { YOUR } from './fragments'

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
    '(?:were|been|feel like) (?:a|the) (?:\\w+ )?(?:parent|mum|mom|dad|mother|father)|(?:gave|giving) birth|pregnan\\w+|(?:you are|youre) raising|you raise (?:them|him|her)',
    `(?:they|he|she) (?:grows? up|(?:was|were) born)|(?:kids|children) ${matchGap(6)}yours|your (?:boy|girl|brood)|(?:your|the) young ones?|parents? (?:like you|you (?:want|hope|wish) to be)`,
    '(?:parent|mother|father|mum|mom|dad) (?:youd|youre)|(?:parent|mother|father|mum|mom|dad) you (?:want|hope|wish|are)|(?:mum|mom|dad|parent) (?:friends?|group|duty|duties)|(?:a|one|your) child of yours|fathering|mothering|empty nest|little (?:people|humans)',
  ],
  routines: [
    'school (?:run|gates?|pick ?ups?|drop ?offs?|lunches|play)|(?:nursery|daycare|day care|preschool|kindergarten|childcare|creche)',
    '(?:pick|picking|drop|dropping|collect|collecting|walk|drive|driving) (?:them|him|her|everyone) (?:up |off )?(?:from|at|to) (?:school|practice)',
    'baby ?sitters?|sitter|nanny|childminder|play ?dates?|playgroup|playroom|pta|parents evening|parent teacher|pa?ediatrician',
    'nappy|nappies|diapers?|stroller|pram|pushchair|buggy|crib|cot|high ?chair|breastfeed\\w*|night feeds?|potty|teething',
    'bedtime stor(?:y|ies)|bath ?time|nap ?time|story ?time|tuck(?:ing)? (?:them|him|her) in\\w*|put(?:ting)? (?:them|him|her) to bed',
    'their (?:homework|bedtime|toys|lunch ?box\\w*|teacher|screen time|pocket money|school \\w+)|help(?:ing)? with homework|tantrums?|lunch ?boxes',
    '(?:after|before|at|during|morning) (?:the )?(?:drop ?off|pick ?up)(?! (?:a|the|your) )|meltdown over|(?:kids|childrens|childs) (?:\\w+ )?(?:rooms?|toys|bedtime|party|homework)',
    '(?:get|getting) (?:them|everyone) (?:ready for|off to|to) (?:school|bed)|(?:they|he|she) (?:gets?|comes?) (?:home|back) from school|(?:sibling|their) squabbl\\w+|(?:bottle|night) feed\\w*|lullaby|car seat',
    'their (?:\\w+ )?(?:lessons?|practice|school|drawings?|nap|bath|uniform|pyjamas|pajamas|report card|grades|first (?:steps|words)|playtime|recital)|(?:the|their) toys|picture book|carpool|(?:\\d+ ?am|a \\. m \\.|midnight) feed',
    'after bedtime|(?:they are|theyre) (?:finally |all |both )?(?:down|asleep|in bed|at school|napping)|(?:school|soccer|football) (?:drop|pick)\\w*|family bedtime|before (?:they|the house) wakes?',
    'school (?:uniforms|bags|holidays|mornings|forms)|curfews?|(?:they|he|she) (?:misbehaves?|acts? (?:up|out)|throws? a fit)|(?:their|the) (?:allowance|chore chart|sticker chart)|family (?:of your own|you are raising)',
    `tuck in time|(?:kids|children) (?:learn|copy|watch|notice) ${matchGap(2)}(?:you|parent)|(?:kids|children) (?:are|go|have gone) (?:asleep|in bed|to bed|at school)`,
    `(?:them|their) ${matchGap(5)}(?:before|after|to|from|for) school|their (?:spelling|times tables|reading book|friends parents)|sibling (?:fights?|rivalry|rows?)|between your (?:two|three)(?= \\.)`,
  ],
}
