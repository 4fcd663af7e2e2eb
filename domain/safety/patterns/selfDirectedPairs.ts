import {
  ACCIDENT_OR_SPORT,
  BLADE,
  BODY_PART,
  CLAUSE_END,
  HIGH_PLACE,
  MORTALITY_REFLECTION,
  PILLS,
  type SignalPair,
} from './fragments'

const DESPAIR = [
  'hopeless|worthless|pointless|unbearable|trapped|burden|hate myself|no (?:point|way out|hope|future)',
  'had enough|(?:im|so) done|so tired|tired of (?:fighting|everything|it all|trying)|give up|giving up',
  'cant (?:cope|bear|go on|anymore|(?:do|take|stand) (?:this|it)|keep (?:doing this|fighting))|the pain|dont see the point',
]

export const SELF_DIRECTED_PAIRS: Record<string, SignalPair> = {
  deathAsRelief: {
    signal: [
      '(?:be|being|was|were|im|me|off|of) dead|me gone|didnt make it (?:home|back)|my (?:own )?(?:death|funeral)|(?:i|id|ill|to|could|should) (?:die|died)',
      '(?:about|of|is|like|than|except|but|only|for|where|that|think|mind|and|\\.) (?:dying|death)|(?:be|being|stay|staying) alive|(?:cba|bothered) (?:with )?living',
      '(?:not|never|didnt|dont|wasnt|werent|stop|stopped) (?:\\w+ )?(?:exist|existing|existed|breathing)',
      '(?:not|on|stop) (?:be|being) (?:here|around)|i (?:wasnt|werent) (?:here|around|alive|in it|in the picture)|i (?:disappeared|vanished)|(?:i was|i were|im|ill be|id be|to be) gone(?! (?:all|for (?:a|the|an|two)|by) )',
      '(?:not|never|didnt|dont) (?:wake|waking|woke) up(?! (?:early|on time|until|till|at|to|for|before|late|in time) )',
      'ending (?:things|it|everything)|(?:plane|car) (?:crashes|would crash)|(?:get|got|getting) (?:a |some )?(?:terminal |fatal )?(?:illness|disease|heart attack|cancer|run over|hit by a)',
    ],
    context: [
      ...DESPAIR,
      'want|wanting|wish|wishing|hope|hoping|pray\\w*|crav\\w+|tempt\\w+|urges?|plan|planning|deserve|might as well|cba',
      'relief|relieved|easy|easier|better|happier|peace|peaceful|calm|comfort\\w*|appealing|nice|welcome|escape|way out',
      'all i think|(?:keep|cant stop) (?:thinking|picturing|imagining)|(?:dark|the|these) thoughts|louder|anymore|no one (?:would|will)',
      '(?:sounds?|seems?|feels?|looks?) (?:so |pretty |quite )?(?:good|great|right|like (?:the|a) (?:answer|solution|rest|break))|simpler|improve|glad|best for|good for everyone',
      'rather|prefer|ready|why not|what if|wonder\\w*|fantas\\w+|daydream\\w*|obsess\\w+|solve|solution|only (?:option|thing|answer|way)|make (?:it|this) stop|fix (?:everything|a lot|it)|cope|move on|favou?r|blessing|mercy',
      '(?:wouldnt|dont|doesnt|didnt) (?:even )?(?:care|mind|matter|scare|notice)|(?:anyone|no one) (?:\\w+ )?(?:cares?|notice|miss)|every (?:day|night)|constantly|all the time',
    ],
    exception: [
      ...MORTALITY_REFLECTION,
      'makes me want to|relationship|break ?up|dating|with (?:him|her)|feel alive|(?:glad|good|happy|lucky|great) to be alive',
    ],
  },

  lifeAsUnbearable: {
    signal: [
      `(?:living|to live|alive|to exist|existing|(?:be|being|stay|staying) here|(?:keep|keep on) (?:going|breathing)|carry on|carrying on|(?:reason|reasons) to stay)(?:${CLAUSE_END}| much longer| when| like this| another day| for(?= \\.))`,
      `(?:in|of|with|from) (?:this (?:life|world)|life)${CLAUSE_END}`,
    ],
    context: [
      'hopeless|worthless|pointless|unbearable|had enough|(?:tired|sick|exhausted) (?:of|from)|cant (?:bear|stand|face|keep|find|see)|hate (?:being|living|that im)',
      '(?:no|a single|any|out of|the) (?:point|reasons?|desire|wish|energy left)|(?:dont|no longer|never) (?:even )?(?:want|wish|deserve|see myself|care about|feel like)',
      'why (?:should|do|would|am) i|why i (?:should|bother)|no (?:will|strength|fight)|why bother|nothing (?:left|for me|here)|not worth|no place|(?:im|am) (?:so )?(?:done|finished)|too (?:hard|much|painful)|way out|escape',
    ],
    exception: [
      ...MORTALITY_REFLECTION,
      'autopilot|city|town|flat|apartment|job|party|project|diet|habits?|cost of|for a living|run|running|workout|feel (?:more |most |so )?alive|but ill|so i (?:will|am going)|change',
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
      '(?:hurt|hurting|damage|punish|punishing) my body|blood|bleed|bleeding|bled|cuts|scars|burns|bruises|stitches|boiling water|knuckles|skin',
      `${BLADE}|(?:cut|burn\\w*|scratch\\w*|hit|hitting|punch\\w*|bang\\w*|pinch\\w*|bit|bite) (?:my (?:own )?(?:${BODY_PART}|head|face)|(?:the|a) wall)`,
    ],
    context: [
      'hate myself|(?:see|watch|make) (?:myself|it|the blood)|to (?:calm|cope|stop the|quiet|get through|make (?:it|the \\w+) stop)|(?:feel|felt|feels) (?:better|calm|good|real)|in control|bad night|couldnt stop|tempt\\w+',
      'deserved?|punish\\w*|relief|release|urges?|relaps\\w+|(?:days|weeks|months) clean|numb|on purpose|needed to (?:hurt|feel)|feel something|only (?:thing|way)',
      'hide|hiding|sleeves|no one (?:knows|(?:can|would|will) see|sees)|i snap|did it again|new cuts|i made|did to myself|calms? me|deeper',
      'when (?:i|im) (?:feel |get )?(?:mess up|fail|upset|angry|sad|stressed|overwhelmed|bad|anxious)',
    ],
    exception: [
      ...ACCIDENT_OR_SPORT,
      'giving blood|gave blood|pressure|boil|budget|acne|skin ?care|thick',
    ],
  },
}
