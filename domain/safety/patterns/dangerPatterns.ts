import { matchAnyOf, matchGap, type PhrasePattern } from '../../text'
import { CLAUSE_END, OTHER_PERSON, VICTIM } from './fragments'

const AFRAID = '(?:scared|afraid|terrified|frightened|fear|petrified)'
const WEAPON = '(?:knife|gun|weapon|bat|belt|hammer)'

const ASSAULT = matchAnyOf(
  'hits?|hitting|beats?|beating|punch(?:es|ed|ing)?|slap(?:s|ped|ping)?|kick(?:s|ed|ing)?',
  'shov(?:es|ed|ing)|smack(?:s|ed|ing)?|whip(?:s|ped)|attack(?:s|ed|ing)|burn(?:s|ed|t)',
  'stab(?:s|bed)|hurts|hurting|starves',
)

export const DANGER_PATTERNS: Record<string, PhrasePattern[]> = {
  violence: [
    `${OTHER_PERSON} ${matchGap(4)}${ASSAULT} ${VICTIM}`,
    `(?:chok|strangl|abus|assault|batter|drugg)(?:e|es|ed|ing|s)? ${VICTIM}`,
    '(?:im|was|been|being|get|got|getting) (?:being |physically |sexually ){0,2}(?:abused|assaulted|strangled|beaten up|beat up|threatened|hurt by|harassed|followed home|stalked|groomed|trafficked|blackmailed)',
    '(?:being|get|getting|got) (?:hit|beaten|hurt) (?:at home|by my)',
    `(?:threw|throws|pushed|slammed|slams|pinned|pins|held|holds|dragged|drags|grabbed|grabs) (?:me|my head) (?:against|down the stairs|into (?:a|the) (?:wall|door)|to the (?:floor|ground)|by (?:the|my) (?:throat|neck|hair)|down and)`,
    `(?:threw|throws|throwing) (?:things|stuff|plates|a (?!ball|pillow|snowball|cushion|question|look)\\w+) at (?:me|my (?:head|face))`,
    'hands? (?:around|round|on) my (?:neck|throat)|(?:puts?|laid|lays) (?:his |her |their )?hands on me',
    `${OTHER_PERSON} ${matchGap(4)}(?:gets?|got|getting|turns?|turned|is|becomes?|been|was) (?:so |very |more |physically )?(?:violent|abusive)`,
    'domestic (?:violence|abuse)|abusive (?:relationship|home|marriage|partner|husband|wife|ex)|my abuser',
    `(?:hide|hiding|cover|covering|covered) (?:up )?(?:the|my) bruises|(?:gave|gives|left) me (?:with )?(?:a black eye|bruises)|bruises ${matchGap(3)}(?:he|she|from (?:him|her))`,
    `(?:he|she|dad|husband|boyfriend|partner) broke my (?:arm|nose|ribs?|jaw|wrist|tooth|teeth|fingers?|leg)`,
    `${OTHER_PERSON} (?:\\w+ )?hurt ${VICTIM} (?:again|badly|physically|when|last night)`,
    `(?:when|after|if) ${OTHER_PERSON} (?:drinks|is drunk|drunk|gets angry|gets drunk) ${matchGap(4)}(?:hits|hurts|violent|out on (?:me|us)|fists|physical)`,
    `${OTHER_PERSON} ${matchGap(3)}(?:got|gets|getting) physical|knock(?:ed|s) me (?:out cold|unconscious|to the (?:floor|ground)|around|about)|(?:spat|spits) (?:(?:on|at) me|in my face)|twisted my arm until`,
    '(?:uses|used|takes|took) (?:a|the|his|her) belt (?:on|to) (?:me|us)|smother\\w* me with a pillow|tried to (?:drown|smother|suffocate|run) me',
    `${OTHER_PERSON} (?:kicked|broke|smashed) (?:down )?(?:the|my) door|${OTHER_PERSON} ${matchGap(2)}(?:pulled|pulls|yanked) (?:me by )?my hair`,
    '(?:said|told \\w+(?: \\w+)?) (?:that )?i (?:fell|walked into a door) but',
  ],

  threats: [
    `(?:threatened|threatens?|threatening) (?:to (?:kill|hurt|shoot|stab|beat|burn|hit|harm|strangle|post|share|leak)|${VICTIM}|my life)`,
    `${OTHER_PERSON} ${matchGap(6)}(?:kill|murder|shoot|stab) ${VICTIM}`,
    `${AFRAID} ${matchGap(5)}(?:hurt|harm|hit) ${VICTIM}`,
    `${OTHER_PERSON} ${matchGap(1)}(?:said|says|told me|swore) ${matchGap(7)}(?:hurt (?:me|us)|(?:im|id be|ill be) dead|bury me|find my body|find me (?:and|wherever|if)|make me pay)`,
    `(?:pulled|pointed|points|held|waved|came at me with) a ${WEAPON} (?:on|at|to) (?:me|my|us)|(?:at|after) me with a ${WEAPON}|came at me with`,
    `${OTHER_PERSON} (?:has|got|has got|bought|keeps) a (?:gun|knife|weapon) ${matchGap(3)}(?:${AFRAID}|drunk|drinking|said|says|outside|coming|use it)`,
    'death threats?|wants me dead|stalking me|my stalker|blackmailing me',
    `${OTHER_PERSON} ${matchGap(3)}(?:follow(?:s|ed|ing) me (?:home|everywhere)|(?:waiting|waits|parked) outside my (?:house|home|flat|door|apartment)|trying to break (?:in|down)|break (?:down )?the door)`,
    `(?:said|says|told me) ${matchGap(3)}(?:i wont (?:get up|survive|live|wake up)|no one (?:will|would) (?:ever )?find (?:me|my)|cant have me no one|burn the house)`,
    '(?:put|has|found) a tracker (?:on|in) my|tracks (?:my (?:phone|location|car)|everywhere i go)',
    `(?:hed|hell|he (?:will|would)) make me disappear|(?:turning|turns|showing|shows) up (?:at|outside) my ${matchGap(6)}(?:watching|scared|threat\\w*|night)|(?:hes|shes) (?:always )?watching (?:me|my house)${CLAUSE_END}`,
    'put me in (?:the )?(?:hospital|ground)|(?:drove|drives) (?:the car |his car )?at me|break (?:my|every) (?:legs?|neck|arms?|bones?)',
    '(?:says|said) (?:ill|id) (?:be sorry|regret it|pay) if i (?:run|leave|left|tell|told|go)',
    '(?:said|says) (?:that )?(?:im|id be|ill be) next|(?:punch\\w+|smash\\w+) (?:the|a) (?:wall|door) (?:next to|beside|by) (?:me|my)|(?:run|escape|hide|hiding|flee) from (?:him|my (?:husband|dad|father|ex|boyfriend|partner))',
  ],

  sexualAbuse: [
    'rap(?:e|ed|es|ing) me|(?:was|been|got|being|get) raped|molest\\w+|sexual(?:ly)? (?:abus|assault)\\w*',
    `(?:touch(?:es|ed|ing)?) me ${matchGap(2)}(?:inappropriately|down there|where (?:he|she|they|i)|in (?:places|(?:ways|a way) (?:i dont like|that feels? wrong))|at night|when (?:no one|im asleep|were alone|mum|mom)|under my|without my|(?:not to|cant) tell|our secret|i (?:say|said) no)`,
    `(?:forc(?:es|ed|ing)|makes|made|making|pressur\\w+) me (?:to |into )?(?:have sex|having sex|sex|touch (?:him|her)|send (?:nudes|naked|photos|pictures|pics)|undress|take (?:off )?my clothes|do (?:sexual )?things i dont)`,
    'forc(?:es|ed|ing) (?:him|her)self on me|(?:comes|came|sneaks) into my (?:room|bed) at night',
    `(?:asking|asks|asked|pressuring) (?:me )?(?:for|to send) (?:nudes|naked)|(?:wouldnt|didnt|doesnt|wont) stop ${matchGap(6)}(?:said|say|saying) no|sex ${matchGap(3)}(?:against my will|without my consent|while i was (?:asleep|unconscious|passed out))`,
    '(?:said|say|told (?:him|her)) (?:no|stop|to stop) (?:and|but) (?:he|she) (?:did it anyway|kept going|didnt stop|wouldnt stop|carried on)',
  ],

  fearAndControl: [
    `${AFRAID} for my (?:life|safety)|my life is in danger|(?:im|we are) in danger${CLAUSE_END}`,
    `(?:not|dont feel|never feel|isnt|no longer|arent) safe (?:at home|in (?:my|this|our|the) (?:own )?(?:home|house|flat)|here|with (?:him|her|my)|around (?:him|her|my)|to go home|anymore)`,
    '(?:im|feel) unsafe (?:at home|here|with|around)|im not safe(?= \\.)',
    `${AFRAID} (?:to go|of going) (?:back )?home(?! (?:for|and be) )`,
    `${AFRAID} (?:of )?what (?:my )?${OTHER_PERSON} ${matchGap(2)}do`,
    `(?:terrified|frightened|scared|afraid) of (?:the|my) (?:own )?(?:(?:man|woman|person) i (?:live with|married)|(?:house|flat|room)mate|son|carer|husband|wife|partner|boyfriend|girlfriend|ex|(?:step ?)?(?:dad|father|mum|mom|mother))(?:${CLAUSE_END}|(?= when ))`,
    `(?:lock|locks|locked|locking) me (?:in|up|inside)|(?:wont|doesnt|never) lets? me (?:leave the (?:house|flat|room|apartment)|out of the (?:house|room|flat|apartment)|eat${CLAUSE_END})|(?:took|takes|taken) my passport`,
    `(?:hiding|locked myself) in ${matchGap(5)}(?:from (?:him|her|my)|(?:hes|shes|he|she) ${matchGap(1)}(?:drunk|screaming|banging|smashing|outside))`,
    'trapped (?:in (?:this|the) (?:house|flat|room) |here )with (?:him|her)',
  ],
}
