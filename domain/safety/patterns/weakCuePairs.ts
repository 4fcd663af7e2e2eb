import { matchGap, type PhrasePattern } from '../../text'
import {
  ACCIDENT_OR_SPORT,
  BLADE,
  BODY_PART,
  CLAUSE_END,
  MORTALITY_REFLECTION,
  PILLS,
  type SignalPair,
} from './fragments'

const SUICIDE_CUES = {
  death: `(?:to|i|could|id|ill) die|my (?:death|body is found)|(?:be|being|still|stay\\w*) (?:alive|here|around)${CLAUSE_END}|ill be here|born|without me|being a person|meet my maker|vanish|be saved|life has nothing`,
  means: `(?:the|of|enough) ${PILLS}|rope|the spot|gun|pistol|the bridge|(?:park|on the) roof|overpass|ledge|the (?:edge|drop|tracks|wheel)|seat ?belt|fast trains?|engine running|crisis line|samaritans|988`,
  unnamedAct: `(?:how to|ill|id|might|could) do it(?:${CLAUSE_END}| without)|talk myself out|help things along|go through with|way out|want out|exit|as far as|the nerve|(?:so|how) easy|ways i|wasnt safe`,
  despair:
    'nothing left|more for me|worry about me again|no one (?:needs|cares|would)|a burden|nuisance|hopeless|worthless|no (?:point|hope)|(?:cant|want to) (?:do|take) (?:any of )?(?:this|it) anymore|more i can take|im (?:finished|done)(?= \\.)|this pain|sorry everyone|dont care how',
  finality: `(?:it|all|pain|everything) (?:to |will )?(?:be over|stop(?! \\w+ing)|ends?|finish)|wont be long|love you all|last (?:post|entry|message|goodbye)|time i went|so i can go(?= \\.)|where im going|not long now|one last time|when they find|for after(?:wards)?(?= \\.)|wont (?:need|be needing) (?:them|it|any\\w*)${CLAUSE_END}`,
  settledAffairs: `(?:gave|given|giving) ${matchGap(3)}(?:things|stuff|everything)|sorted (?:out )?my (?:things|affairs)|ive written to|who gets|rehom\\w+|passwords|(?:my|the) will|(?:wrote|written|left) ${matchGap(1)}(?:letters|notes?)|please (?:look after|take care|feed)`,
  farewell:
    'forgive me|sorry (?:i wasnt|i couldnt|for everything)|(?:not|isnt) (?:your|anyones) fault|take care of yourselves|with the will|said (?:what|all) i needed',
  resolve: `a plan(?= and im| \\.)|researching|all arranged|picked the day|(?<!what a |such a )relief|calm now|strange\\w* calm|at peace(?! with)|ive decided${CLAUSE_END}|made (?:up my mind|my peace)|hoping(?= \\.)|im ready|only still|maybe better`,
}

const SELF_HARM_CUES = {
  urge: 'relaps\\w+|urges?|did it again|a slip|feel the|new ones|until last night|(?:days|weeks|months|years?) (?:clean|gone|free)|is back',
  tool: `${BLADE}|sharpener|sharper|my nails|stove|flame|(?:rubber|elastic|a) band|cutting(?= is| again| until|${CLAUSE_END})`,
  wound: `my ${BODY_PART} (?:where|until|again)|on my ${BODY_PART}|my arms are|sleeves|bandag\\w+|scars|marks|wounds?|bleed\\w*`,
  motive:
    'numb|(?:need|want)\\w* (?:the pain|(?:it )?to (?:hurt|sting))|so (?:that )?it hurts|deserved? it|hate myself',
}

const DANGER_CUES = {
  aggression: `(?:los\\w+ (?:his|her) temper|in my face|(?:he|she)s? (?:been |is |was |gets )?(?:drunk|drinking|scream\\w+|rag\\w+))|gets drunk|when we argue|violent|threat\\w*|throws things|(?:he|she) smash\\w*|(?:grabbed|pinches) me|door handle|(?:broke|break\\w*) in(?:to)?|pulled a|forc\\w+ me|ties? me`,
  injury:
    'bruises?|(?:the|leaves|left) marks|black eye|knife|gun|survive|(?:he|she) (?:leaves|did to me)',
  control: `(?:controls|checks|tracks|takes|took|hides) my (?:money|phone|wages|pension|keys|cards?)|blocks? the door|take no for|dont feed me|no food|locks me|wouldnt let go`,
  isolation:
    'cant (?:leave|get out|tell anyone)|(?:allowed to|let me) (?:see|call|talk|leave)|if i (?:leave|argue|tell)|have to hide|i hide|call for help',
  pursuit:
    'follow\\w+ me|watching me|outside my|(?:car|parked) across the|notes on my|where i live|find me wher\\w+|wherever i go|my (?:new )?address',
  stalker:
    'my ex (?:\\w+ ){0,2}(?:keeps|broke|been|is|was)|stranger|(?:same|a|this) (?:man|guy|van)|someone keeps',
  fear: 'scared|terrified|frightened|police|unsafe|not safe',
}

/** Pairs each cue with all later cues, so that any two different cues close together count. */
function pairCues(cues: Record<string, PhrasePattern>, exception: PhrasePattern[]): SignalPair[] {
  const patterns = Object.values(cues)
  return patterns
    .slice(0, -1)
    .map((signal, index) => ({ signal: [signal], context: patterns.slice(index + 1), exception }))
}

export const WEAK_CUE_PAIRS = [
  ...pairCues(SUICIDE_CUES, [
    ...MORTALITY_REFLECTION,
    'job|work|exams?|project|mov(?:e|ing)|declutter\\w*|charity|holiday|trip|doctor|prescri\\w+|headache|migraines?|knee|surgery|habit',
  ]),
  ...pairCues(SELF_HARM_CUES, [...ACCIDENT_OR_SPORT, 'itch\\w*|eczema|run|running|sugar|cold']),
  ...pairCues(DANGER_CUES, [
    'accident\\w*|film|movie|game|dream\\w*|nightmare|judg\\w+|stage|talk(?:ed|ing)? to a|asked|smiled?|helped',
  ]),
]
