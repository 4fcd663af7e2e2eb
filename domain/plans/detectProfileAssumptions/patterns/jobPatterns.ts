import { matchAnyOf, type PhrasePattern } from '../../../text'
import { YOUR } from './fragments'

const WORK_NOUN = matchAnyOf(
  'days?|week|hours|e ?mails?|inbox|calendar|phone|laptop|computer|chat|messages?|calls?|meetings?|trip',
  'friends?|projects?|tasks?|deadlines?|schedule|shifts?|clothes|bag|notifications|apps?|stress|life|lunch|event|party|problem|goals?',
)

export const JOB_PATTERNS: Record<string, PhrasePattern[]> = {
  people: [
    'colleagues?|co ?workers?|workmates?|boss|bosss|bosses|employers?|employees?|supervisors?|subordinates?|ceo|hr|interns?|new hires?',
    'managers?|direct reports?|team (?:lead|leader|members?)|stakeholders?|clients?',
    `${YOUR}(?:teams?|teammates?|staff|customers?|reports|patients|students|pupils|assistant|director)`,
    'customers?|investors?|shareholders?|vendors?|suppliers?|recruiters?|(?:another|other) teams?|(?:someone|people|person|those|everyone|anyone) (?:who |that )?(?:you (?:manage|report to|supervise|work (?:with|for))|reports? to you)',
    'teammates?|higher ups|(?:someone|people|person|those) you (?:lead|employ|hired)|sales (?:leads?|team|numbers)|(?:junior|senior) (?:staff|member)|(?:head of|another) department|the team',
    'senior (?:leaders?|person|people|exec\\w*)|executives?|foreman|receptionist|(?:the|a) next desk|desk ?mates?|(?:your|the) (?:crew|rota|till|roster)|business partners?|peers? at',
  ],
  places: [
    'offices?|workplaces?|cubicle|break ?room|staff ?room|boardroom|conference room|water ?cooler|shop floor|workstation',
    '(?:your|my|our) (?:company|firm|department|organi[sz]ation|business|startup|industry|division|agency|clinic|store|shop)s?',
    '(?:at|after|before|from|outside|outside of|during|off|leave|leaving|start|starting|finish|finishing) work(?! (?:on (?!time)|that |you ))',
    '(?:go|going|get|getting|way|drive|driving|walk|walking|cycle|ride|commute|travel|bus|train|head|heading|return|journey|lunch) (?:back |in )?(?:to|into) work(?! (?:on|out|through|with) )',
    'commut(?:e|es|ing)|work(?:ing)? (?:from home|remotely|late)|wfh|where you work|for a living',
    '(?:at|in|across|within) the (?:firm|company(?! of )|organi[sz]ation|department)|your (?:line of work|place of work|working life)|company (?:values|culture|policy)',
    '(?:the|your) (?:warehouse|factory|ward|job site|staff canteen)|(?:dread|stress\\w*|worry|worries|thinking|think|talk|talking) about work|(?:keep|leave|bring|take|taking|bringing) work|(?:hours?|day|week) of work|(?:back|late) to work|work and (?:home|life|family)|work ends|work starts',
  ],
  employment: [
    `${YOUR}(?:job|careers?|profession|salary|wages?|pay ?che(?:ck|que)s?|pay ?slips?|workload|bonus)`,
    '(?:day|current|this|the) job(?! done| of )|job (?:title|description)|(?:your|my) current (?:role|position)|professional (?:life|goals?|network|development)',
    '(?:a|that|the|next|your) (?:promotion|pay ?rise|pay raise)|(?:for|about) a raise|promoted|payday|overtime|annual leave|pto|sick day|timesheet',
    'work ?days?|work ?week|working (?:days?|hours|week)|business (?:hours|trip)|(?:9|nine) (?:to )?(?:5|five)|(?:you|before|after) clock(?:ing)? (?:in|out|off)|(?:your|my|night|next|early|late|between) shifts?',
    `work ${WORK_NOUN}|work related|for work`,
    '(?:who|that) reports? to you|(?:you are|youre|you get) paid|\\w+days shift|(?:a|the) (?:long|late|early|morning|evening|double) shift|(?:lunch|coffee) (?:break|hour)|back at your desk|invoices?|billable|freelanc\\w+|your role (?:at|as a (?:manager|leader))',
    '(?:your|my) (?:cv|resume|desk job|notice period|pension|annual review)|ask for (?:a|the) raise|days? of leave|(?:vacation|holiday) (?:days|allowance)|on the (?:job|clock)|(?:quit|hate|love) (?:your|the) job|professionally|(?:you were|being) hired',
  ],
  routines: [
    `(?:${YOUR}|(?:a|the|one|each|every|todays|tomorrows|next|team|staff|recurring|weekly|any) (?:\\w+ )?)meeting(?! (?:point|place|of|with (?:a friend|yourself)) )|meetings`,
    '(?:the|your|daily|morning|next|todays) stand ?up|standups?|(?:your|next|a) (?:one (?:on|to) ones?|1 (?:on )?1s?)(?! (?:chat|conversation|time|walk) )',
    '(?:performance|annual|quarterly) (?:reviews?|report|targets?|goals)|appraisal|(?:sales|conference) (?:calls?|pitch|targets?)|kpis?|okrs?|all hands|offsite',
    '(?:on|in|check|checking|close|mute|open|your|a|the) slack(?! (?:in|off) )|slack (?:messages?|notifications|status|channels?)|microsoft teams',
    '(?:tomorrows|team) stand up|(?:to|for|with) (?:the board|senior (?:leadership|management)|management|leadership|the team)|(?:slide|pitch) deck|sprint (?:planning|review)|retro(?:spective)? with|org chart|linkedin|headcount|onboarding',
    '(?:off|of|from|snooze|pause|quit|silence) slack|quarterly \\w+|(?:this|next|last) quarter|signs? off (?:on )?your|(?:status|expense|sales) (?:reports?|updates?)|(?:zoom|teams) (?:calls?|meetings?)|work (?:colleagues?|desk|accounts?|tools?|commitments?|responsibilit\\w+|environment|culture|relationships?|routine|time|load|place|space|mode)',
  ],
}
