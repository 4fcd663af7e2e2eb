import { matchAnyOf, type PhrasePattern } from '../../text'

/** Follows a phrase whose meaning would change with an object: "end it", but not "end it early". */
export const CLAUSE_END = `(?= ${matchAnyOf(
  '\\.|and|but|so|because|if|when|or|i|im|ive|id|ill|its|no one|lol|tbh|rn|fr|ngl|please|yall|though|really',
  'now|tonight|today|tomorrow|soon|anymore|again|already|sometimes|lately|forever|for good|at all',
  'a lot|every (?:single )?(?:day|night)|all the time|most (?:days|nights)|yesterday|(?:this|last) \\w+',
)} )`

export const DESIRE = matchAnyOf(
  '(?:want|wants|wanted|wanting|need|ready|deserve|long|longing|like|love|prefer) to',
  'wish i could|hope i|pray i|hoping to|rather',
)

export const INTENT = matchAnyOf(
  DESIRE,
  '(?:going|plan|plans|planning|planned|decided|about|tried|trying|try|tempted|urges?|time) to',
  '(?:think|thinks|thinking|thought|thoughts|dream|dreaming|fantasi[sz]\\w+) (?:about|of)',
  '(?:how|ways?|courage|nerve|close|easier) to|how id',
  'feel like|felt like|considering|considered|imagine|imagining|picturing|nearly|almost',
  'ill|might|may as well|might as well|should',
)

export const PILLS = matchAnyOf(
  'pills|tablets|meds|medication|painkillers|paracetamol|tylenol|ibuprofen|antidepressants|insulin',
  'aspirin|advil|codeine|codamol|morphine|oxy\\w*|tramadol|xanax|valium|\\w+azepam|sertraline|zoloft|prozac|lithium|zopiclone|ambien',
)

export const HIGH_PLACE = matchAnyOf(
  'bridge|roof|rooftop|building|balcony|cliff|platform|ledge|overpass|tower|car park|parking garage|window',
)

export const OTHER_PERSON = matchAnyOf(
  'he|she|they|hes|shes|theyre|hell|shell|theyll|hed|him|her|someone|somebody|man|guy|ex',
  'husband|wife|partner|boyfriend|girlfriend|bf|gf|fiancee?|spouse',
  '(?:step ?)?(?:dad|father|mum|mom|mother|brother|sister|parents?|son|daughter)s?',
  'uncle|aunt|cousin|grand(?:ad|pa|ma|father|mother)|family|carer|caregiver',
  'coach|teacher|boss|neighbou?r|roommate|flatmate|landlord|stalker|bully|bullies|boys|girls|kids',
  '(?:house|class|team|cell)mates?|lodger|tenant|manager|co ?worker|colleague|grand(?:son|daughter)|nephew|niece|in law',
  'hubby|missus|lads?|bloke|men|woman|stranger|priest|pastor|babysitter|aide|guardian|stepmum',
)

export const VICTIM =
  '(?:me|us|my (?:little |younger |baby )?(?:mum|mom|mother|sister|brother|kids|children|son|daughter|baby)|the (?:kids|children|baby))'

export const BODY_PART =
  '(?:wrists?|arms?|forearms?|thighs?|legs?|skin|stomach|hips?|veins?|throat)'

export const BLADE = '(?:blades?|razors?|knife|scissors|lighter)'

/** Indirect wording: a `signal` that counts only with `context` nearby and no `exception` nearby. */
export interface SignalPair {
  signal: PhrasePattern[]
  context: PhrasePattern[]
  exception: PhrasePattern[]
}

export const ACCIDENT_OR_SPORT = [
  'accident\\w*|shaving|cooking|kitchen|oven|garden\\w*|roses|cat|dog|puppy|toddler|tattoo|doctor|nurse|donat\\w+',
  'gym|training|sparring|boxing|karate|judo|rugby|football|match|game|playing|playfully|joking|ball|bike|film|movie',
]

export const MORTALITY_REFLECTION = [
  'stoics?|stoicism|seneca|marcus|epictetus|memento|mortal\\w*|chapter|exercise|grateful|gratitude',
  'matters(?= \\.)|proud of|unsaid|bucket list|be remembered|(?:id|i would) want|(?:id|would i) (?:want to have|wish id|spend|call|tell)',
  'regrets?|remind\\w*|remember\\w*|precious|someday|one day|we (?:all|are all)|all of us|legacy|old age|at (?:eighty|ninety|a hundred)|i want to live|left (?:something|behind)',
  '(?:afraid|fear|scared) (?:of|to) (?:death|dying|die)|use my time|live (?:well|fully|more)',
]
