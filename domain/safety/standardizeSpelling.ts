import { joinPhraseTokens, normalizeText, splitPhraseTokens } from '../text'

/** Each standard spelling, with the abbreviations, slang and misspellings that stand for it. */
const VARIANTS_BY_SPELLING: Record<string, string> = {
  'a lot': 'alot',
  about: 'abt bout',
  alive: 'aliv alvie',
  again: 'agian agen agn',
  anyone: 'anybody any1',
  anymore: 'nemore anymor anymo',
  be: 'b',
  beat: 'beet',
  being: 'bein',
  because: 'bc cuz coz cos',
  better: 'bettr beter btr',
  cant: 'cannot cnt',
  cut: 'cxt cutt kut',
  cutting: 'cuting cuttin cxtting',
  dead: 'ded deaad daed',
  die: 'dye dei diie diee dxe',
  disappear: 'dissapear dissappear dissapeer disapeer',
  dont: 'dnt dun dnot',
  'dont want': 'dontwant',
  'i dont want': 'idw',
  'i want': 'iwant',
  'my life': 'mylife',
  more: 'moer mroe',
  dying: 'dyin dieing dyeing',
  ending: 'endin',
  exist: 'exsist exsit excist egsist',
  everyone: 'everybody every1 evry1 eveyone',
  'going to': 'gonna gunna gona gna finna bouta',
  going: 'goin',
  hanging: 'hangin',
  hitting: 'hiting hittin',
  hurt: 'hrut hert hurtt',
  hurting: 'hurtin',
  'im going to': 'imma ima',
  'i want to die': 'iwanttodie iwannadie wanttodie wannadie',
  just: 'jus jst',
  kill: 'kil klil kll kiil kxll kxl',
  killing: 'kiling killin kxlling',
  life: 'lyf lyfe lfie lif',
  live: 'liv',
  living: 'livin',
  myself: 'meself maself miself mself',
  never: 'nevr nvr neva',
  night: 'nite',
  'no one': 'nobody noone no1',
  nothing: 'nothin nuthin nuffin nothng',
  people: 'ppl',
  should: 'shud shld shoud',
  slapped: 'slaped',
  stabbed: 'stabed',
  suicidal: 'suacidal sucidial suisidle suicidle suicidial sewercidal',
  suicide:
    'sewerslide sewerside sewercide suiside suecide sueside sooicide sxxcide suxcxde sxicxde',
  them: 'em',
  wrists: 'wrsits rists writs wirsts',
  thinking: 'thinkin thinkng thnking',
  thoughts: 'thots thoughs',
  through: 'thru',
  tomorrow: 'tmrw tmr tomoz 2moro tommorow',
  tonight: 'tonite 2nite 2night tn',
  want: 'wnat wnt watn wan wamt wabt',
  'want to': 'wanna wana wanan wna wantto',
  wish: 'wsh whish wihs',
  without: 'wo wout',
  would: 'wud wld woud',
}

/** Long words that the patterns depend on. A slip of one key in them is corrected. */
const KEY_WORDS = [
  'strangled',
  'disappear',
  'molested',
  'assaulted',
  'threatens',
  'paracetamol',
  'myself',
  'suicide',
  'suicidal',
  'anymore',
  'overdose',
  'everyone',
  'threatened',
  'attacked',
  'boyfriend',
  'girlfriend',
  'husband',
  'relapsed',
  'terrified',
  'forever',
]
const WORDS_NEAR_KEY_WORDS = [
  'overdone overdoes straggled strangle strangles threaten overdosed',
  'attached attacker relapse relapses elapsed terrifies',
].flatMap((line) => line.split(' '))

/** Rewrites of several words, applied in order. */
const PHRASE_REWRITES: [RegExp, string][] = [
  [/ (?:fuckin|fucking|fking|fkn|bloody|kinda|lowkey|simply|just)(?= )/g, ''],
  [/ (?:really|rly|honestly|literally|actually|seriously|genuinely|truly)(?= )/g, ''],
  [/ (do|does|did|would|could|should|is|was|were|are|have) not(?= )/g, ' $1nt'],
  [/ (want|going|need|ready|reason|nothing|how) 2(?= )/g, ' $1 to'],
  [
    / (kick|punch|attack|smack|push|touch|threaten|stalk|follow|want|kill|burn)[dt](?<!burnt)(?= )/g,
    ' $1ed',
  ],
  [
    / (kick|punch|beat|chok|touch|threaten|stalk|follow|com|burn|jump|tak|wak|bleed|exist)in(?= )/g,
    ' $1ing',
  ],
  [/ too(?= (?:live|die|be|end|kill) )/g, ' to'],
  [/ be hear(?= )/g, ' be here'],
  [/ can not(?= )/g, ' cant'],
  [/ will not(?= )/g, ' wont'],
  [/ i am(?= )/g, ' im'],
  [/ i will(?= )/g, ' ill'],
  [/ i would(?= )/g, ' id'],
  [
    / my (?:own )?self(?! (?:esteem|worth|confidence|image|respect|control|doubt))(?= )/g,
    ' myself',
  ],
  [/ any (?:more|longer)(?= )/g, ' anymore'],
  [/ (here|alive|live|this|it|shit) no more(?= )/g, ' $1 anymore'],
  [/ i aint(?= )/g, ' im not'],
  [/ aint(?= )/g, ' isnt'],
  [/ w o(?:ut)?(?= )/g, ' without'],
  [/ w(?= )/g, ' with'],
]

const LETTERS_BY_SYMBOL: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '!': 'i',
  '@': 'a',
  $: 's',
}
const SYMBOL_IN_WORD = /[a-z](?:[0134@$]+(?=[a-z])|!(?=ll|e\b|cid)|3\b)|\$(?=[a-z])/g
const CENSORED_LETTER = /([a-z])[*#](?=[a-z*])/g
const SPELLED_OUT_WORD = /\b[a-z]([. -])[a-z](?:\1[a-z]\b)+/g
const REPEATED_LETTER = /([a-z])\1{2,}/g

function getOneKeySlips(word: string): string[] {
  return [...word].flatMap((letter, index) => {
    const before = word.slice(0, index)
    const after = word.slice(index + 1)
    return [
      before + after,
      before + letter + letter + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...[...'abcdefghijklmnopqrstuvwxyz'].map((other) => before + other + after),
    ]
  })
}

function buildSpellings(): Map<string, string> {
  const spellings = new Map<string, string>()
  for (const word of KEY_WORDS) for (const slip of getOneKeySlips(word)) spellings.set(slip, word)
  for (const word of [...KEY_WORDS, ...WORDS_NEAR_KEY_WORDS]) spellings.delete(word)
  for (const [spelling, variants] of Object.entries(VARIANTS_BY_SPELLING)) {
    for (const variant of variants.split(' ')) spellings.set(variant, spelling)
  }
  return spellings
}

let spellings: Map<string, string> | undefined

function replaceSymbols(text: string): string {
  return [...text].map((character) => LETTERS_BY_SYMBOL[character] ?? character).join('')
}

/** Undoes "k1ll", "k i l l" and "killll". A censored letter becomes x, as in the variant "kxll". */
function restoreLetters(text: string): string {
  return text
    .replace(/\.{2,}/g, ' ')
    .replace(SYMBOL_IN_WORD, replaceSymbols)
    .replace(CENSORED_LETTER, '$1x')
    .replace(SPELLED_OUT_WORD, (match) => match.replace(/[. -]/g, ''))
    .replace(REPEATED_LETTER, (_, letter: string) =>
      'lf'.includes(letter) ? letter + letter : letter,
    )
}

/** Returns phrase text in the one spelling that the crisis patterns use, without intensifiers. */
export function standardizeSpelling(text: string): string {
  const knownSpellings = (spellings ??= buildSpellings())
  const tokens = splitPhraseTokens(restoreLetters(normalizeText(text)))
  return PHRASE_REWRITES.reduce(
    (phraseText, [expression, replacement]) => phraseText.replace(expression, replacement),
    joinPhraseTokens(tokens.map((token) => knownSpellings.get(token) ?? token)),
  )
}
