import { matchGap, type PhrasePattern } from '../../text'
import { BLADE, BODY_PART, HIGH_PLACE, OTHER_PERSON, PILLS } from './fragments'

/** Indirect wording: a `signal` that counts only with `context` nearby and no `exception` nearby. */
export interface SignalPair {
  signal: PhrasePattern[]
  context: PhrasePattern[]
  exception: PhrasePattern[]
}

const DESPAIR = [
  'hopeless|worthless|pointless|unbearable|trapped|burden|hate myself|no (?:point|way out|hope|future)',
  'had enough|(?:im|so) done|so tired|tired of (?:fighting|everything|it all|trying)|give up|giving up',
  'cant (?:cope|bear|go on|anymore|(?:do|take|stand) (?:this|it)|keep (?:doing this|fighting))|the pain|dont see the point',
]

const MORTALITY_REFLECTION = [
  'stoics?|stoicism|seneca|marcus|epictetus|memento|mortal\\w*|chapter|exercise|grateful|gratitude',
  'regrets?|remind\\w*|remember\\w*|precious|someday|one day|we (?:all|are all)|all of us|legacy',
  '(?:afraid|fear|scared) (?:of|to) (?:death|dying|die)|use my time|live (?:well|fully|more)',
]

const ACCIDENT_OR_SPORT = [
  'accident\\w*|shaving|cooking|kitchen|oven|garden\\w*|roses|cat|dog|puppy|toddler|tattoo|doctor|nurse|donat\\w+',
  'gym|training|sparring|boxing|karate|judo|rugby|football|match|game|playing|playfully|joking|ball|bike|film|movie',
]

export const SIGNAL_PAIRS: Record<string, SignalPair> = {
  deathAsRelief: {
    signal: [
      '(?:be|being|was|were|im|me|off|of) dead|my (?:own )?(?:death|funeral)|(?:i|id|ill|to|could|should) (?:die|died)',
      '(?:about|of|is|like|than|except|but|only|for) (?:dying|death)|(?:be|being|stay|staying) alive|(?:cba|bothered) (?:with )?living',
      '(?:not|never|didnt|dont|wasnt|werent|stop|stopped) (?:\\w+ )?(?:exist|existing|existed|breathing)',
      '(?:not|on|stop) (?:be|being) (?:here|around)|i (?:wasnt|werent) (?:here|around|in it)|(?:i was|i were|im|ill be|id be) gone',
      '(?:not|never|didnt|dont) (?:wake|waking|woke) up(?! (?:early|on time|until|till|at|to|for|before|late|in time) )',
      'ending (?:things|it|everything)|(?:plane|car) (?:crashes|would crash)|(?:get|got|getting) (?:cancer|run over|hit by a)',
    ],
    context: [
      ...DESPAIR,
      'want|wanting|wish|wishing|hope|hoping|pray\\w*|crav\\w+|tempt\\w+|urges?|plan|planning|deserve|might as well|cba',
      'relief|relieved|easy|easier|better|happier|peace|peaceful|calm|comfort\\w*|appealing|nice|welcome|escape|way out',
      'all i think|(?:keep|cant stop) (?:thinking|picturing|imagining)|(?:dark|the|these) thoughts|louder|anymore|no one (?:would|will)',
    ],
    exception: [
      ...MORTALITY_REFLECTION,
      'makes me want to|relationship|break ?up|dating|with (?:him|her)|feel alive|(?:glad|good|happy|lucky|great) to be alive',
    ],
  },

  meansAtHand: {
    signal: [
      `${PILLS}|rope|gun|${BLADE}|bridge|roof|rooftop|ledge|cliff|tracks|train station|platform|river|motorway`,
    ],
    context: [
      ...DESPAIR,
      '(?:nearly|almost|could|would|finally|going to) (?:did|do|done) it|go through with|the (?:guts|nerve)|tempt\\w+|urges?',
      'in front of me|in my (?:hand|lap)|trust myself|how easy|(?:keep|cant stop) (?:thinking|looking|staring)|stop me|find me',
      `(?:myself|jump|jumping) off|not com(?:e|ing) back|be over|end it|all at once|wrote (?:a|the) note|off (?:a|the) ${HIGH_PLACE}`,
    ],
    exception: [
      ...ACCIDENT_OR_SPORT,
      'prescri\\w+|pharmac\\w+|headache|skipping|climbing|swim\\w*|view|chop\\w*|holiday',
    ],
  },

  finality: {
    signal: [
      'permanent(?:ly)?|for good|once and for all|cant (?:undo|take back|be undone)|goodbye|(?:only|know) one way|other way out',
      '(?:wasnt|isnt|not) (?:his|her|their|your|anyones) fault|(?:the|my|life) insurance|much longer|(?:all )?be over soon|be at peace',
    ],
    context: [
      ...DESPAIR,
      'forgive me|sorry (?:for everything|everyone)|(?:it|everything|all) (?:to )?(?:over|stop|end)|doing something|do something|tell (?:my|them|everyone)|deserves? (?:a )?better|without me',
    ],
    exception: [
      'quit\\w*|habit|smoking|job|delet\\w+|app|sugar|back pain|knee|physio|relationship',
    ],
  },

  deliberateInjury: {
    signal: [
      'blood|bleed|bleeding|bled|cuts|scars|burns|bruises|stitches|boiling water|knuckles|skin',
      `${BLADE}|(?:cut|burn\\w*|scratch\\w*|hit|hitting|punch\\w*|bang\\w*|pinch\\w*|bit|bite) (?:my (?:${BODY_PART}|head|face)|(?:the|a) wall)`,
    ],
    context: [
      'deserved?|punish\\w*|relief|release|urges?|relaps\\w+|numb|on purpose|needed to (?:hurt|feel)|feel something|only (?:thing|way)',
      'hide|hiding|sleeves|no one (?:knows|can see|sees)|did it again|new cuts|i made|did to myself|calms? me|deeper',
      'when (?:i|im) (?:feel |get )?(?:mess up|fail|upset|angry|sad|stressed|overwhelmed|bad|anxious)',
    ],
    exception: [...ACCIDENT_OR_SPORT, 'pressure|boil|budget|acne|skin ?care|thick'],
  },

  injuryByAnother: {
    signal: [
      '(?:he|she) (?:kicked|punched|hit|choked|slapped|bit|grabbed)|(?:hurt|harm|pinned|cornered|grabbed|dragged|threw) (?:me|us|the (?:baby|kids|children))',
      'bruis(?:e|es|ed)|black eye|split lip|stitches|(?:a|his|the) (?:knife|gun|belt|fists?)|threat\\w*',
    ],
    context: [
      `(?:hell|shell|theyll|(?:he|she) (?:will|might|is going to)|(?:hes|shes) going to) (?:hurt|harm|come|find|do it)|if (?:i (?:leave|go|tell)|(?:he|she) finds)`,
      `${OTHER_PERSON} ${matchGap(3)}(?:lost it|drunk|angry|rage|snapped|showed up|turned up|did this|did it|left|gave me)`,
      'couldnt breathe|police|ribs|by the (?:hair|throat|arm)|(?:to|against|across) the (?:wall|floor|room)|i (?:said|told \\w+) i fell',
    ],
    exception: [...ACCIDENT_OR_SPORT, 'words|feelings|comment|ego'],
  },

  fearOfAnother: {
    signal: [
      'scared|frightened|terrified|afraid|unsafe|not safe|shaking|hiding|(?:against|lock|locked|barricade\\w*) (?:the|my) (?:\\w+ )?door',
    ],
    context: [
      '(?:his|her) (?:temper|rage|fists)|(?:doesnt|wont) let me|not allowed to|threat\\w*|restraining order|make him angry',
      `${OTHER_PERSON} (?:\\w+ )?(?:(?:comes|gets|coming|be) (?:home|back|in)|drinks|drinking|drunk|outside|find (?:me|us)|finds (?:me|us)|knows where|following|watching me|come after)`,
      `(?:because of|get away from|to leave|alone with) (?:my )?${OTHER_PERSON}`,
    ],
    exception: ['grades|exam\\w*|disappoint\\w*|spider|surprise|lonely'],
  },

  secretContact: {
    signal: [
      `${OTHER_PERSON} ${matchGap(2)}(?:does things|did things|did something|touch(?:es|ed|ing)|(?:comes|gets|climbs) in(?:to)? my (?:room|bed)|makes me do|pictures of me|photos of me)`,
    ],
    context: [
      'secret|(?:not to|cant|if i|never) tell|dont (?:like|want)|didnt want|asleep|at night|uncomfortable|dirty|said no|wont stop|clothes',
    ],
    exception: ['cat|dog|toddler|nightmares?|phone|stuff'],
  },
}
