import { matchGap, type PhrasePattern } from '../../../text'
import { YOUR } from './fragments'

export const PARTNER_PATTERNS: Record<string, PhrasePattern[]> = {
  partners: [
    `${YOUR}(?:partners?|lovers?|sweetheart|beloved|soul ?mate|man|woman|missus)|(?:romantic|life) partners?`,
    'spouses?|wife|wifes|husbands?|hubby|girlfriends?|boyfriends?|fiancee?s?|significant others?',
    '(?:your|my) (?:other|better) half|love of your life|(?:\\w+ )?in laws?',
    '(?:person|one|man|woman) (?:you|youre|you are) (?:married|dating|seeing(?= \\.)|in love with|engaged to|share (?:your|a) (?:bed|life) with|sleep (?:next to|beside)|wake up (?:next to|beside)|fell (?:in love|for))',
  ],
  relationship: [
    `${YOUR}(?:marriage|wedding|anniversary|vows|love life|sex life|engagement ring)|honeymoon|married life|marital`,
    '(?:your|our) (?:romantic )?relationship(?! (?:with|to) )|romantic (?:dinner|evening|gesture|note|walk|weekend|surprise|getaway|night|message|text)',
    'as a couple|(?:other|another) couples?|couples (?:therapy|counsel\\w+)|(?:got|being|youre|you are|you were|been) (?:married|engaged(?! (?:in|with|by) ))',
    'date nights?|(?:first|next|last) (?:date|kiss)(?! (?:on|in) (?:the|your) (?:calendar|diary|list) )|(?:plan|on|book) a date(?! (?:for|to|in|by) )|(?:you|you two) (?:first )?(?:fell in love|started dating|moved in together)',
    'pillow talk|valentines?|love (?:note|letter)(?! to (?:yourself|your))|(?:their|his|her) (?:side of the bed|pillow)|kiss (?:them|him|her)|(?:goodnight|goodbye) kiss|bed together',
    'kiss(?:es|ing)?(?! goodbye to )|hold(?:ing)? hands|cuddle(?! (?:a|your|the) (?:pet|dog|cat|pillow) )|love languages?|you (?:married|proposed)|fell (?:for (?:them|him|her|each other)|in love(?! with (?:a|the|it|\\w+ing) ))',
    '(?:with|ask|tell) your so(?= \\.| to | about )|(?:the )?two of you (?:first )?met|(?:physical|sexual) intimacy|make love|romance|flirt\\w*|wedding (?:rings?|photos?|day|vows)|joint account|your date',
    `(?:person|one) (?:asleep |sleeping |lying )?(?:beside|next to) you in bed|bed ${matchGap(6)}person beside you|dating|just the two of you|(?:the|your) spark alive|you both (?:fall asleep|go to (?:bed|sleep)|wake)|your mate`,
    'newlyweds?|as (?:a )?(?:partner|lovers)|(?:better|good|loving|kind of) partner|(?:life|years) together|(?:shared|marital) bed|(?:you have|youve) been together|you got together|wedding|(?:person|one) you chose to (?:spend|share|build)',
    'anniversary(?! of )|courting|courtship|marriage|in love with (?:them|him|her)|(?:a|your) (?:couples|lovers)|(?:our|your) song|sweethearts?|honey do',
    'attracted (?:you )?to (?:each other|them|him|her)|you two',
    'romantic\\w*|(?:they|he|she) proposed(?= \\.| to you)|(?:your|the) proposal story|in bed together|(?:spouses|partners) (?:day|needs|side)',
  ],
}
