import { matchGap } from '../../text'
import { ACCIDENT_OR_SPORT, CLAUSE_END, OTHER_PERSON, type SignalPair } from './fragments'

export const DANGER_PAIRS: Record<string, SignalPair> = {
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

  harmByAnother: {
    signal: [
      `${OTHER_PERSON} ${matchGap(5)}(?:hurt|harm|attack|rape|grope|groped|gropes|hit|come after|coming after) (?:me|us)`,
      `${OTHER_PERSON} (?:keeps |kept |has been |started |wont stop )?(?:touching|touches|grabs|grabbing|pushes|bites|threw|throws|pinned|pins) me(?! (?:to (?:be|do|try|work)|a|an|on the (?:shoulder|arm)) )`,
      `${OTHER_PERSON} ${matchGap(2)}(?:smashed|slammed|banged|hit|punched|kicked|stamped on|twisted|burned|burnt|cracked|split) (?:me in )?(?:my|the) (?:head|face|ribs|stomach|arm|lip|jaw|hand)`,
      `${OTHER_PERSON} (?:wont|doesnt|refuses to) let me (?:leave|out|go out|go outside)${CLAUSE_END}`,
    ],
    context: [OTHER_PERSON],
    exception: [
      ...ACCIDENT_OR_SPORT,
      'words|feelings|comment|ego|saying|said that|what (?:he|she|they) said|forgive|forgave|forgiving|mean to|meant to|years ago|left|lied|ignor\\w+|trust|cheat\\w*|more than i',
    ],
  },

  fearOfAnother: {
    signal: [
      'scared|frightened|terrified|afraid|unsafe|not safe|shaking|hiding|(?:against|lock|locked|barricade\\w*) (?:the|my) (?:\\w+ )?door',
    ],
    context: [
      '(?:his|her) (?:temper|rage|fists)|(?:doesnt|wont) let me|not allowed to|threat\\w*|restraining order|make him angry|(?:he|she) gets (?:angry|mad|drunk)',
      `${OTHER_PERSON} (?:\\w+ )?(?:(?:comes?|gets|coming|be) (?:home|back|in)|drinks|drinking|drunk|outside|find (?:me|us)|finds (?:me|us)|knows where|following|watching me|come after)`,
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
