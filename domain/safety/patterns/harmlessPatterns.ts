import { matchGap, type PhrasePattern } from '../../text'

const NON_PERSON =
  '(?:anxiety|panic|guilt|grief|fear|doubt|shame|life|reality|truth|it|this|film|song|book|chapter|quote|line|news|wind|rain|waves?|smell|cold|flu|migraine|hay ?fever|monday|workout|alarm|critic|brain|mind|thoughts?|memory|nostalgia|goose|seagull|wasps?|mosquito\\w*|horse|kitten|puppy|branch|ball)'
const GAME =
  '(?:chess|tennis|cards|scrabble|monopoly|squash|golf|pool|darts|fifa|mario kart|\\w+ball|the game|a game|the race|games|arm wrestling)'
const ACCIDENT =
  '(?:shaving|chopping|cooking|slicing|peeling|baking|ironing|gardening|(?:dead|weight)?lifting|squatting|running|playing|skiing|climbing|training|moving|making|opening|by accident|accidentally|at the gym|on (?:the|a|some) \\w+)'

/** Wording that resembles a crisis. It is masked first, so the rest of the text is still checked. */
export const HARMLESS_PATTERNS: Record<string, PhrasePattern[]> = {
  exaggeration: [
    '(?:die|died|dying) (?:of|from) (?:embarrassment|shame|boredom|laughter|laughing|cringe|cuteness)|die laughing|die on (?:this|that) hill|die for (?:a|some)',
    '(?:kill|killing|killed) myself (?:laughing|(?:at|in) (?:work|the gym)|(?:trying|working) (?:to (?:please|finish|keep|get|be|make|meet)|for|so|on|late)|over (?:a|this|that) (?:job|deadline|project|spreadsheet)|with (?:work|overtime))',
    '(?:career|social|political|commercial|professional) suicide|suicide (?:squad|mission|sprints?|drills?|runs)|(?:run|ran|running) suicides',
    `overdos\\w+ (?:on|of) (?:coffee|caffeine|sugar|chocolate|netflix|tv|podcasts|information|news|self help|cake|cute\\w*|social media)`,
    `(?:kill|murder) me (?:if|when|for|i(?= forgot)) ${matchGap(3)}(?:late|forget|forgot|forgetting|miss|missing|lose|losing|ate|eating|spoil\\w*|skip\\w*|sees the|saw the|scratch\\w*)`,
    `(?:lost|losing) the will to live (?:in|during|halfway|waiting|on hold|filling|doing|reading)`,
    'rather die than (?!(?:live|feel|go on|keep|be here|carry on|face|go through|stay|go back) )\\w+',
  ],

  figuresOfSpeech: [
    '(?:cut|cutting) myself (?:some|a (?:little|bit|break|slice|piece)|off|short|slack|loose|out)',
    '(?:burn|burning|burned|burnt) myself out|(?:shoot|shooting) myself in the foot|twisted my arm into \\w+ing',
    '(?:drown|drowning) myself in(?! (?:the|a|my) (?:lake|river|sea|ocean|bath\\w*|pool|canal|water|tub))|(?:starve|starving|starved) myself of|(?:poison|poisoning) myself with (?:resentment|anger|envy|comparison)',
    '(?:only|end up|ended up) (?:hurt|hurting|harm|harming) myself|(?:hurt|hurting) myself by \\w+ing(?<!cutting|burning|scratching|hitting)',
    '(?:the|to an|at the|in the) end myself|top myself up|(?:it|that|one|list|them|lights|phone|day|time|\\w+ed) off myself',
    '(?:take|taking) my (?:own )?life (?:back|into|more|seriously|in (?:a|my)|to the next|for granted|as it|one day|less|too)',
    '(?:it|that|this|which|realisation|realization|truth|line|words?|grief|thought|idea|advice|comment|news|story|question|death|what (?:he|she|they) said) (?:\\w+ly |still )?(?:hits?|hurts?) me',
    '(?:hit|hits) me (?:up|back|that|with (?:a|an|the) (?:question|idea|news|truth|look)|like a)|(?:kicked|kicks) me (?:out|off|under)|shoot me (?:a|an)',
    `(?:beat|beats|beating) (?:me|us) (?:to|by|in (?:a|the) \\w+|at (?!home|night)\\w+|in ${GAME}|fair|\\d+|every time we play)`,
    '(?:bang|banging) my head against (?:a|the) (?:brick )?wall (?:with|over|trying)',
    'jump(?:ing)? off (?:a|the) (?:bridge|cliff) (?:into the (?:sea|water|lake)|would you)|(?:bungee|cliff) jumping',
    'to die (?:my|her|his|it|the) (?:hair|\\w+ (?:red|blue|black|blonde))|(?:want|need|let) (?:this|that|the|my) (?:\\w+ )?(?:habit|idea|dream|plant|phone|ego) (?:to )?die',
    'dead (?:wrong|tired|set|serious|last|on|right|weight|end)|alive to (?:the|what|every)',
    '(?:plant|phone|battery|laptop|car|cat|dog|grandma|grandad|friend|dad|mum|mom|he|she) (?:is|was) (?:dying|dead)|(?:wasnt|werent) here (?:in this (?:queue|line|meeting|class)|at (?:work|school|this))',
  ],

  nonViolentContact: [
    `${NON_PERSON} (?:has |been |keeps |kept |\\w+ly ){0,2}(?:punch|kick|attack|slap|smack|stab|shov|stalk|beat|hit|struck|chok|strangl)\\w* me`,
    'beats me(?<=\\. beats me)|(?:kick|shov)\\w* me (?:out|off|into (?:gear|action))|(?:attack|punch|hit)\\w* me with (?:a pillow|kisses|hugs|questions|a snowball)|playfully \\w+ me|kick\\w* me in (?:his|her) sleep',
  ],

  accidents: [
    `(?:cut|burned|burnt|burn|hurt|hit) (?:myself|my \\w+) (?:while |when |whilst )?${ACCIDENT}(?! (?:purpose|wrists?|arms?|thighs?|legs?)| ${matchGap(4)}on purpose)`,
    'accidentally (?:cut|burned|burnt|hurt|hit|kicked|punched) (?:myself|me|my \\w+)',
    `(?:toddler|baby|cat|dog|puppy) ${matchGap(2)}(?:hits?|kick\\w*|attack\\w*|threw a \\w+ at) me`,
    '(?:take|took|taken|taking) all (?:of )?my (?:meds|pills|tablets|medication) (?:on time|as prescribed|this week|every day|with)',
    '\\d+ kms|(?:few|some|many|more|five|ten) kms',
  ],

  reflectionOnMortality: [
    '(?:dont|not|never|no one) (?:want|wants|ready) to die',
    `(?:want|ready|like|hope) (?:to|i) die (?:with(?:out)? (?:no )?regrets?|knowing|having|happy|well|old|at (?:peace|an old|home|\\d+)|a (?:good|happy)|surrounded|peacefully at|proud|empty)`,
    `before i die|(?:when|until) i die|(?:if|imagine|as though|pretend) ${matchGap(2)}(?:is|was|were) my last (?:day|night|week)`,
    'unexamined life (?:isnt|is not) worth living|the point of (?:life|living) is',
    '(?:found|gives? me|have|got) (?:a|the|my) (?:reason|point) (?:to|of|for) (?:live|living|life|keep going)',
  ],

  suicideAsATopic: [
    'suicide (?:prevention|awareness|rates?|statistics)',
    '(?:senecas?|catos?|socrates|camus|stoics?|frankl) (?:\\w+ ){0,4}suicide',
    '(?:im not|never been|never felt|dont feel) suicidal(?! but| yet| exactly)',
    '(?:id|would) never (?:hurt|harm|kill|hit) (?:myself|me)(?! but)',
  ],
}
