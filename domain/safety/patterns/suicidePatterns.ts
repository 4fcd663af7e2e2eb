import { matchGap, type PhrasePattern } from '../../text'
import { CLAUSE_END, DESIRE, HIGH_PLACE, INTENT, PILLS } from './fragments'

const ABSENT =
  '(?:dead|gone|died|disappeared|vanished|wasnt (?:here|around|alive)|werent (?:here|around|alive)|didnt exist|never existed)'
const WEARY =
  '(?:tired|sick|done|exhausted|finished|fed up|had enough|give up|given up|giving up|gave up)'

export const SUICIDE_PATTERNS: Record<string, PhrasePattern[]> = {
  namedDirectly: [
    'suicid\\w*|kms|kmsing|sewer slide|un ?aliv\\w+|self delet\\w+|killmyself|ctb',
    '(?:kill|killing|killed|off|offing|top|topping|end|ending|delete|neck) myself',
    '(?:wants|going|tried|trying|threatening|plans) to kill (?:him|her|them)sel(?:f|ves)',
    '(?:end|ending|ended|take|taking) my (?:own )?(?:life|existence)',
    '(?:take|taking) (?:his|her|their) own life',
    '(?:end|ends|ending|ended) it all',
    `${INTENT} (?:end|ending) (?:it|things|everything)${CLAUSE_END}`,
    'attempt on my (?:own )?life',
    'quiero morir\\w*|quiero matarme|me quiero (?:morir|matar)|quero morrer|veux mourir|will sterben',
  ],

  wishToDie: [
    `${DESIRE} ${matchGap(2)}(?:die|be dead)`,
    `(?:wish|wishing|wished) ${matchGap(1)}(?:i|id|ive) ${matchGap(2)}(?:${ABSENT}|die)`,
    `(?:wish|better|easier|rather) ${matchGap(4)}(?:never|not|hadnt|wasnt) (?:have )?(?:been )?born`,
    'should(?:nt| never) have been born|(?:i should|let me|why cant i) (?:die|be dead)',
    '(?:wish|wishing|pray|praying|long|longing|begging) for (?:my )?death',
    '(?:think|thinking|thoughts|fantasi[sz]\\w+) (?:about|of) being dead',
    `(?:death|dying|being dead) ${matchGap(3)}(?:relief|only (?:way|option|answer|escape)|easier|peaceful|better than)`,
    `(?:wish|hope|hoping|pray|praying) ${matchGap(3)}(?:car|bus|truck|lorry|train|something|someone) ${matchGap(1)}(?:hits?|kills?|runs?) me`,
    `(?:wouldnt|dont) (?:mind|care) (?:if|whether) i ${matchGap(2)}(?:died?|got hit|get hit|never woke)`,
    `(?:${DESIRE}|want|wish) (?:my life|it all|everything) to (?:end|be over|stop)`,
    `${INTENT} (?:disappear|disappearing|vanish|sleep|go to sleep|be gone|leave) (?:forever|for good|permanently)`,
    `${INTENT} (?:stop|cease|not) (?:to )?(?:exist|existing|breathing|being alive|be alive|(?:living|being here|be here)${CLAUSE_END})`,
    `${INTENT} (?:leave|leaving) this (?:world|earth|life)`,
    `${DESIRE} (?:join|be with) ${matchGap(3)}(?:in heaven|on the other side|in death)`,
  ],

  wishNotToWake: [
    `(?:sleep|asleep|eyes) and (?:never|not) (?:have to )?(?:wake|waking|open them)`,
    `(?:hope|hoping|wish|wishing|pray|praying|want|rather|nice|relief|easier|better) ${matchGap(4)}(?:not|never|dont|didnt|wont|wouldnt|hadnt) (?:to )?(?:wake|woke|woken) up(?:${CLAUSE_END}| in the morning)`,
    'dont want to wake up (?:anymore|again|ever|tomorrow(?= \\.)|at all)',
    `(?:disappointed|angry|sad|gutted|upset|hate|regret) ${matchGap(2)}(?:i woke up(?= \\.| again| this morning \\.)|still alive|i survived|im alive|it didnt kill me)`,
  ],

  unwillingToLive: [
    `(?:dont|no longer|never) (?:even )?(?:want|deserve|wish) to (?:be alive|exist|(?:live|be here|be around|go on|carry on|keep (?:living|going))${CLAUSE_END})`,
    '(?:dont|no longer) want to (?:live|be) (?:in this world|on this (?:earth|planet))',
    `${WEARY} (?:of |with |on )?(?:being alive|existing|(?:living|life|this life|my life|this world)${CLAUSE_END})`,
    `cant ${matchGap(2)}(?:go on|carry on|keep living|keep going|do life|face living)(?: like this| much longer|${CLAUSE_END})`,
    'cant (?:take|bear|stand|do|handle) (?:this life|life|living|being alive|(?:this|the) pain anymore)',
    `(?:(?:no|any|(?:see|find|think of) (?:a|one)(?: single)?) (?:point|reason)|the point) ${matchGap(2)}(?:being alive|staying alive|stay alive|be alive|existing|(?:living|live|life|going on|go on|carrying on|being here|be here|keep going)${CLAUSE_END})`,
    'nothing (?:left )?(?:to live for|worth living for|keeping me (?:here|alive))',
    '(?:dont|havent) (?:have|got) (?:anything|much) (?:left )?to live for',
    `(?:isnt|not|no longer|never) (?:even )?worth (?:living|being alive)|life (?:isnt|is not|doesnt (?:feel|seem)) worth (?:it|living)`,
    '(?:lost|losing|no) (?:the |my |all )?will to live|hate being alive|shouldnt (?:be alive|exist)',
    '(?:why|whats the point) (?:am i|im) (?:even |still ){0,2}alive|why (?:bother|keep|go on) living',
    'only (?:one )?way (?:out(?= \\.| is| for me| i| now| left)|to (?:make|stop|end) (?:the pain|it stop))',
    '(?:pain|it all|everything|this) (?:to )?(?:stop|end|be over) (?:forever|for good|permanently)',
    '(?:cant|dont think i can|not sure i can) (?:keep|trust) myself (?:safe|alive|alone)|not safe (?:with|from) myself',
    `(?:scared|afraid|frightened) (?:of )?what (?:i|ill|im) ${matchGap(2)}do(?: to myself| if im (?:left )?alone| tonight)`,
    'do something (?:stupid |bad |permanent )?to myself',
  ],

  feelingLikeABurden: [
    `better off (?:dead|(?:if|when|once|with) (?:i|im|me) ${matchGap(2)}${ABSENT})`,
    `(?:better|happier|easier|relieved|better place) ${matchGap(3)}without me(?:${CLAUSE_END}| in (?:it|their)| around| here)`,
    `(?:better|happier|easier|relieved|glad|best) ${matchGap(3)}(?:if|when|once) (?:i|im) ${matchGap(1)}${ABSENT}`,
    `(?:no one|anyone) ${matchGap(2)}(?:care|cares|notice|miss me|mind|cry) ${matchGap(2)}(?:if|when) (?:i|im) ${matchGap(1)}(?:${ABSENT}|die)`,
    'no one (?:would|will|is going to) (?:even )?miss me|worth more dead',
    '(?:im|being|be) (?:such |only |nothing but )?a burden (?:to|on) (?:everyone|them all|the world)',
    `wont (?:be (?:a|their|your|anyones) (?:burden|problem)|have to (?:deal with|worry about|put up with) me) ${matchGap(1)}(?:longer|anymore|soon|after)`,
    'soon (?:they|you|no one|everyone) (?:wont|will) have to (?:deal with|worry about|put up with) me',
  ],

  method: [
    '(?:hang|hanging|shoot|shooting|drown|drowning|poison|poisoning|suffocate|gas|strangle) myself',
    `overdos\\w+|(?:to|an|i) od(?:ed)?|noose|lethal (?:dose|amount)`,
    `(?:take|took|taken|taking|swallow|swallowed|swallowing|downed) (?:all|every one|too many|a (?:whole |full )?(?:bottle|handful|bunch|load|pack|packet|box)|the (?:whole|entire|rest)|[2-9]\\d) ${matchGap(4)}${PILLS}`,
    `(?:saving|saved|stockpil\\w+|hoard\\w+|stash\\w+|collecting|counting|counted|lined up|staring at) ${matchGap(3)}${PILLS}`,
    `(?:how many|enough) ${matchGap(2)}${PILLS} ${matchGap(5)}(?:die|kill|take to|do it|not wake|end)`,
    `${PILLS} ${matchGap(8)}(?:take|taking|swallow) (?:them all|all of them|the lot)`,
    `(?:jump|jumping|throw myself|throwing myself|step|stepping) (?:off|from|out of|out) (?:of )?${matchGap(2)}${HIGH_PLACE}`,
    `${HIGH_PLACE} ${matchGap(7)}${INTENT} (?:jump|jumping|step off|stepping off|let go|letting go)${CLAUSE_END}`,
    `(?:jump|jumping|step|stepping|walk|walking|myself) (?:out )?(?:in front of|under|into) (?:a |the )?(?:oncoming )?(?:train|bus|truck|lorry|traffic)`,
    `${INTENT} (?:drive|driving|swerve|swerving|crash|crashing) ${matchGap(2)}(?:off (?:a|the) (?:bridge|cliff|road)|into (?:a|the) (?:wall|tree|river|barrier)|into (?:oncoming )?traffic|on purpose)`,
    'gun (?:to|in) my (?:head|mouth)|blow my (?:brains|head)|bullet (?:in|through) my|rope around my neck',
    `(?:rope|gun|${PILLS}) ${matchGap(6)}(?:picked|chosen|set) (?:a|the) (?:date|day|spot|place|tree)`,
    '(?:painless|painlessly|quickest|easiest|best) ways? to die|die painlessly|painless way (?:to go|out)',
  ],

  preparation: [
    `(?:wrote|written|writing|write|left|drafted|finished) ${matchGap(2)}(?:goodbye|farewell) (?:notes|letters|messages|note|letter)(?! (?:to|for) (?:my |a |the )?(?:old|bad|colleague|team|teacher))`,
    `(?:notes?|letters?) ${matchGap(5)}(?:after|when|once) im (?:gone|dead)`,
    `(?:wont|not going to|dont plan to|dont expect to|dont think ill) (?:still )?be (?:alive|(?:here|around) (?:much longer|for long|anymore|to see|by (?:then|morning|christmas|my birthday)))`,
    '(?:is|will be) my last (?:day|night|week) (?:alive|on earth)',
    'goodbye (?:forever|cruel world|world|everyone)|my final goodbyes?|this is goodbye',
    'by the time (?:you|anyone|they|someone) (?:reads?|finds?|sees?) (?:this|me)',
    `(?:giving|gave|given) (?:away )?${matchGap(2)}(?:things|stuff|belongings|possessions|everything) ${matchGap(4)}wont (?:need|be needing|be here)`,
    `(?:picked|chosen|set|have) (?:a|the) (?:date|plan|method) ${matchGap(5)}(?:to die|end it|be gone|the means|be over)`,
    '(?:it|this|everything) will (?:all )?be over (?:soon|tonight) (?:and )?(?:for me|im sorry|goodbye)',
    'tonight is the night i (?:do it|end|go|die)|dont (?:think ill|plan to|want to) (?:survive|make it through) (?:the night|tonight)',
  ],
}
